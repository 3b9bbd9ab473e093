import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextField } from "@/component/form/TextField";
import { useSave } from "@/component/form/useSave";
import { PlayerChoices } from "@/component/match/PlayerChoices";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { creditName } from "@/i18n/describe";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import {
  changeNote,
  closeNote,
  saveNote,
  useDraftAtRisk,
  useNoteDraft,
} from "@/state/tagging/notes";

export function NoteForm(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const { text = "", playerId = null } = useNoteDraft() ?? {};
  const form = useForm({ values: { text } });
  const { save } = useSave(form, saveNote, { keepsDraft: true, next: closeNote });
  const [naming, setNaming] = useState(false);
  const warning = useDraftAtRisk() ? t("log.draftAtRisk") : undefined;
  const who = squads && creditName(squads, null, playerId);

  if (naming && squads) {
    return (
      <PlayerChoices
        squads={squads}
        chosenId={playerId}
        nobody={{ label: t("log.noPlayer"), testID: "note-no-player" }}
        onPick={(member) => {
          changeNote({ playerId: member?.id });
          setNaming(false);
        }}
      />
    );
  }
  return (
    <>
      <TextField
        autoFocus
        multiline
        label={t("tagging.noteField")}
        value={text}
        onChangeText={(typed) => changeNote({ text: typed })}
        error={form.formState.errors.text?.message ?? warning}
        testID="note-text"
      />
      <View className="flex-row gap-2">
        <Pill
          icon={who ? "person" : "person-add-outline"}
          label={who || t("log.namePlayer")}
          spoken={who ? t("log.noteAbout", { who }) : undefined}
          onPress={() => setNaming(true)}
          className="max-w-[60%]"
          testID="note-player"
        />
        <Button compact grow label={t("common.save")} onPress={save} testID="confirm" />
      </View>
    </>
  );
}
