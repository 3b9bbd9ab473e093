import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { EntryRow } from "@/component/log/EntryRow";
import { LIMITS, type Entry } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { frameOf, selectFootage } from "@/rules/video/footage";
import { useTables } from "@/state/core/tables";
import { saveCaption } from "@/state/video/clips";
import { colors } from "@/theme/tokens";

type Props = { entry: Entry; squads: Squads; onPlay: () => void };

/** One entry of the playlist, and its line of text, which is saved as it is typed. */
export function StarredRow({ entry, squads, onPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const footage = useTables(selectFootage);
  const { caption = "", ...bare } = entry;
  const [typed, setTyped] = useState(caption);
  const frame = footage.files.length > 0 && frameOf(footage, entry);
  const absence = frame === "unsynced" ? "video.notSynced" : "video.notInVideo";
  return (
    <View className="rounded-lg bg-field">
      <EntryRow
        entry={bare}
        squads={squads}
        caption={typeof frame === "string" ? t(absence) : undefined}
        onPress={onPlay}
        testID="starred-row"
      />
      <TextInput
        aria-label={t("video.playlist.line")}
        placeholder={t("video.playlist.line")}
        placeholderTextColor={colors.muted}
        className="min-h-11 px-4 text-body text-ink"
        // What is stored has no spaces at its ends.
        value={typed.trim() === caption ? typed : caption}
        maxLength={LIMITS.noteLength}
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          saveCaption(entry.id, text);
        }}
        testID="starred-line"
      />
    </View>
  );
}
