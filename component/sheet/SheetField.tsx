export { TextField as SheetField } from "@/component/form/TextField";
