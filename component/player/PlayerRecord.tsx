import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { DetailRow } from "@/component/ui/DetailRow";
import { Section } from "@/component/ui/Section";
import { creditName, entryTitle } from "@/i18n/describe";
import { selectMatch } from "@/rules/match";
import type { Booking, Substitution } from "@/rules/model";
import type { Member, Squads } from "@/rules/squads";
import { involving } from "@/rules/teamSheet";
import { formatMinute } from "@/rules/time";
import { useTables } from "@/state/tables";

/** A player's kickoff status, substitutions and bookings. An entry opens for editing. */
export function PlayerRecord({ squads, member }: { squads: Squads; member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const periodLengthMin = useTables((tables) => selectMatch(tables)?.periodLengthMin ?? 0);
  const swaps = useTables(useShallow((tables) => involving(tables.substitutions, member.id)));
  const cards = useTables(useShallow((tables) => involving(tables.bookings, member.id)));

  function describe(entry: Substitution | Booking): string {
    if ("card" in entry) return entryTitle(t, entry, []);
    return entry.inPlayerId === member.id
      ? t("playerCard.cameOn", { who: creditName(squads, null, entry.outPlayerId) })
      : t("playerCard.wentOff", { who: creditName(squads, null, entry.inPlayerId) });
  }

  function rows(
    entries: readonly (Substitution | Booking)[],
    kind: "substitutions" | "bookings",
  ): ReactElement | ReactElement[] {
    if (entries.length === 0) {
      return <DetailRow label={t(`playerCard.${kind}`)} value={t(`playerCard.none.${kind}`)} />;
    }
    return entries.map((entry) => (
      <DetailRow
        key={entry.id}
        label={describe(entry)}
        value={formatMinute(entry, periodLengthMin)}
        onPress={() => navigation.navigate("EntryEditor", { entryId: entry.id })}
        testID={`player-${kind}`}
      />
    ));
  }

  return (
    <Section title={t("playerCard.record")}>
      <View>
        <DetailRow label={t("playerCard.atKickoff")} value={t(`common.status.${member.status}`)} />
        {rows(swaps, "substitutions")}
        {rows(cards, "bookings")}
      </View>
    </Section>
  );
}
