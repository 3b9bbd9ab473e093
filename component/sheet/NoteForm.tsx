import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/ui/Button";
import { explain } from "@/i18n";
import { saveNote, selectNoteDraft, typeNote } from "@/state/quickEntries";
import { useTables } from "@/state/tables";
import { SheetField } from "./SheetField";

export function NoteForm(): ReactElement {
  const { t } = useTranslation();
  // The field keeps its own copy, so that a failed write takes back nothing that was typed.
  const [text, setText] = useState(() => selectNoteDraft(useTables.getState())?.text ?? "");
  const [error, setError] = useState<string>();

  function change(typed: string): void {
    setText(typed);
    setError(undefined);
    typeNote(typed);
  }

  async function save(): Promise<void> {
    const refusal = await saveNote(text);
    if (refusal) setError(explain(refusal));
  }

  return (
    <>
      <SheetField
        autoFocus
        multiline
        label={t("tagging.noteField")}
        value={text}
        onChangeText={change}
        error={error}
        testID="note-text"
      />
      <Button label={t("common.save")} onPress={save} testID="confirm" />
    </>
  );
}
