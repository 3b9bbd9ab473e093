import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormText } from "@/component/form/FormText";
import { useDraft } from "@/component/form/useDraft";
import { PlayerChoices } from "@/component/match/PlayerChoices";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { creditName } from "@/i18n/describe";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { changeNote, closeNote, saveNote, useNoteDraft } from "@/state/tagging/notes";

function Fields(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const { text = "", playerId = null } = useNoteDraft() ?? {};
  const form = useForm({ defaultValues: { text } });
  const { save } = useDraft(form, { keep: changeNote, store: saveNote, next: closeNote });
  const [naming, setNaming] = useState(false);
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
      <FormText
        autoFocus
        multiline
        label={t("tagging.noteField")}
        control={form.control}
        name="text"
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

/** It starts afresh when a restored note takes the place of an empty one. */
export function NoteForm(): ReactElement {
  return <Fields key={useNoteDraft()?.createdAt} />;
}
