import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Section } from "@/component/ui/Section";
import { selectFormat } from "@/rules/core/currentMatch";
import { formatMinute } from "@/rules/core/time";
import { involving } from "@/rules/match/lineupEdits";
import { useTables } from "@/state/core/tables";

type Props = { playerId: string };

/** The match notes that name a player. A note opens for editing. */
export const PlayerNotes = memo(function PlayerNotes({ playerId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useTables(selectFormat);
  const all = useTables((tables) => tables.notes);
  const notes = involving(all, playerId);
  if (notes.length === 0) return null;
  return (
    <Section title={t("match.card.namedNotes")}>
      {notes.map((note) => (
        <Tappable
          key={note.id}
          role="button"
          onPress={() => navigation.navigate("EntryEditor", { entryId: note.id })}
          testID="player-note"
          className="min-h-11 flex-row items-baseline gap-3 rounded-lg border border-edge px-3 py-2 active:opacity-60"
        >
          <Text className="min-w-9 font-condensed text-card text-ink">
            {formatMinute(note, format)}
          </Text>
          <Text className="flex-1 text-body text-ink">{note.text}</Text>
        </Tappable>
      ))}
    </Section>
  );
});
