import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { TextField, type TextFieldProps } from "@/component/form/TextField";

/** A text field that lifts the sheet above the keyboard. */
export function SheetField(props: TextFieldProps): ReactElement {
  return (
    <TextField render={(input) => <BottomSheetTextInput {...(input as object)} />} {...props} />
  );
}
