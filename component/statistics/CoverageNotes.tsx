import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Side } from "@/rules/core/model";
import { selectCoverage } from "@/rules/statistics/coverage";
import type { Review } from "./review";

export function Note({ text, testID }: { text: string; testID?: string }): ReactElement | null {
  return text ? (
    <Text testID={testID} className="px-4 py-0.5 text-center text-caption text-muted">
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
