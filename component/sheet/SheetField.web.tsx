// The sheet's own input calls a React Native function that the web build lacks.
export { TextField as SheetField } from "@/component/form/TextField";
