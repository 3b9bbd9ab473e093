export { IconButton as TouchIcon } from "./IconButton";
