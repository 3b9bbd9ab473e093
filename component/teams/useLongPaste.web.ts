import { useEffect, useEffectEvent } from "react";
import { hasTooManyLines } from "@/rules/teams/sheet/form";

/**
 * Chromium takes seconds to paste thousands of lines. Such a paste into the field with this test id
 * is stopped, and `onText` gets the text that the field would have had.
 */
export function useLongPaste(testID: string, onText: (text: string) => void): void {
  const onPaste = useEffectEvent((event: ClipboardEvent) => {
    const field = event.target as HTMLTextAreaElement;
    const pasted = event.clipboardData?.getData("text") ?? "";
    if (field.dataset.testid !== testID || !hasTooManyLines(pasted)) return;
    event.preventDefault();
    const { value, selectionStart, selectionEnd } = field;
    onText(value.slice(0, selectionStart) + pasted + value.slice(selectionEnd));
  });
  useEffect(() => {
    document.addEventListener("paste", onPaste);
    return () => document.removeEventListener("paste", onPaste);
  }, []);
}
