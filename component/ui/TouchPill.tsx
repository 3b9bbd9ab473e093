export { Pill as TouchPill } from "./Pill";
