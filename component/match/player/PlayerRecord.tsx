import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { DetailRow } from "@/component/ui/DetailRow";
import { Section } from "@/component/ui/Section";
import { creditName, entryTitle } from "@/i18n/describe";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Booking, Substitution } from "@/rules/core/model";
import { formatMinute } from "@/rules/core/time";
import { involving } from "@/rules/match/lineupEdits";
import type { Member, Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

/** A player's kickoff status, substitutions and bookings. An entry opens for editing. */
export function PlayerRecord({ squads, member }: { squads: Squads; member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useTables(selectFormat);
  const swaps = useTables(useShallow((tables) => involving(tables.substitutions, member.id)));
  const cards = useTables(useShallow((tables) => involving(tables.bookings, member.id)));

  function describe(entry: Substitution | Booking): string {
    if (entry.kind === "booking") return entryTitle(t, entry, []);
    return entry.inPlayerId === member.id
      ? t("match.card.cameOn", { who: creditName(squads, null, entry.outPlayerId) })
      : t("match.card.wentOff", { who: creditName(squads, null, entry.inPlayerId) });
  }

  function rows(
    entries: readonly (Substitution | Booking)[],
    kind: "substitutions" | "bookings",
  ): ReactElement | ReactElement[] {
    if (entries.length === 0) {
      return <DetailRow label={t(`match.card.${kind}`)} value={t(`match.card.none.${kind}`)} />;
    }
    return entries.map((entry) => (
      <DetailRow
        key={entry.id}
        label={describe(entry)}
        value={formatMinute(entry, format)}
        onPress={() => navigation.navigate("EntryEditor", { entryId: entry.id })}
        testID={`player-${kind}`}
      />
    ));
  }

  return (
    <Section title={t("match.card.record")}>
      <View>
        <DetailRow label={t("match.card.atKickoff")} value={t(`common.status.${member.status}`)} />
        {rows(swaps, "substitutions")}
        {rows(cards, "bookings")}
      </View>
    </Section>
  );
}
