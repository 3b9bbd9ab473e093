import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { outcomeName } from "@/component/log/selectionWords";
import { Note } from "@/component/statistics/CoverageNotes";
import type { Review } from "@/component/statistics/review";
import { OWNERS } from "@/rules/match/owner";
import { ONE_KIND, type EventMap, type MarkKind } from "@/rules/statistics/map";
import { edgeOn } from "@/theme/contrast";
import { isGathered, isShared, KINDS } from "./MarkLayer";
import { penAt, shapeOf } from "./markShapes";

const KEY = 20;

/** What the shapes on this map mean. */
export function MarkKey({ map, review }: { map: EventMap; review: Review }): ReactElement {
  const { t } = useTranslation();
  const { squads, kits } = review;
  const { figure } = map.selection;
  const hasArrows = map.marks.some(({ to }) => to !== null);
  if (isGathered(map)) {
    return <Note text={t(`statistics.pitchView.${hasArrows ? "dotsOfPasses" : "dots"}`)} />;
  }
  const nameOf = (kind: MarkKind): string => {
    if (figure && ONE_KIND[figure]) return t(`statistics.figure.${figure}`);
    if (kind === "goal" || kind === "ownGoal") return t(`statistics.pitchView.${kind}`);
    return kind === "plain"
      ? t(figure === "shots" ? "statistics.pitchView.otherShot" : "statistics.pitchView.unrated")
      : outcomeName(t, kind, figure);
  };
  return (
    <>
      {OWNERS.filter((owner) => map.marks.some((mark) => mark.owner === owner)).map((owner) => (
        <View
          key={owner}
          testID={`mark-key-${owner}`}
          className="flex-row flex-wrap items-center justify-center gap-x-3"
        >
          {isShared(map) && (
            <Text className="text-caption font-semibold text-ink">
              {owner === "none" ? t("statistics.noTeam") : squads[owner].team.code}
            </Text>
          )}
          {KINDS.filter((kind) =>
            map.marks.some((it) => it.owner === owner && it.kind === kind),
          ).map((kind) => (
            <View key={kind} className="flex-row items-center gap-1">
              <Svg width={KEY} height={KEY} aria-hidden>
                <Path
                  d={penAt({ x: KEY / 2, y: KEY / 2 }) + shapeOf(kind, owner, isShared(map))}
                  fill={kits[owner]}
                  fillRule="evenodd"
                  stroke={edgeOn(kits[owner])}
                />
              </Svg>
              <Text className="text-caption text-ink">{nameOf(kind)}</Text>
            </View>
          ))}
        </View>
      ))}
      {hasArrows && <Note text={t("statistics.pitchView.arrows")} />}
    </>
  );
}
