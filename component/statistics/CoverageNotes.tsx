import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Side } from "@/rules/core/model";
import { selectCoverage } from "@/rules/statistics/coverage";
import { colors, GUTTER, textSizes } from "@/theme/tokens";
import type { Review } from "./review";

export function Note({ text, testID }: { text: string; testID?: string }): ReactElement | null {
  return text ? (
    <Text testID={testID} style={styles.note}>
      {text}
    </Text>
  ) : null;
}

type Props = { review: Review; sides: readonly Side[] };

/** Says whose the figures are, where one player was tagged and not his team. */
export function AloneNote({ review: { tables, squads }, sides }: Props): ReactElement {
  const { t } = useTranslation();
  const notes = sides.flatMap((side) => {
    const { alone } = selectCoverage(tables)[side];
    return alone ? t("statistics.alone", { player: alone.name, team: squads[side].team.name }) : [];
  });
  return <Note testID="alone-note" text={notes.join(" ")} />;
}

/** Says how to get the figures of play, if none of these teams was followed. */
export function MoreNote({ review: { tables }, sides }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (sides.some((side) => selectCoverage(tables)[side].followed.length > 0)) return null;
  const isSample = selectMatch(tables)?.isSample;
  return (
    <Note testID="more-note" text={t(isSample ? "statistics.moreOfSample" : "statistics.more")} />
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    textAlign: "center",
    fontSize: textSizes.caption,
    color: colors.muted,
  },
});
