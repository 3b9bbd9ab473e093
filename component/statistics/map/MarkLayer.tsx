import { groups, least } from "d3-array";
import { scaleSqrt } from "d3-scale";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { outcomeName } from "@/component/log/selectionWords";
import type { PitchFrame } from "@/component/pitch/PitchLines";
import { usePicking } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { TapSurface } from "@/component/statistics/TapSurface";
import type { Kits } from "@/component/ui/kits";
import type { Point } from "@/rules/core/pitch";
import { OWNERS } from "@/rules/match/owner";
import type { EventMap, Mark, MarkKind } from "@/rules/statistics/map";
import { gather, placeApart } from "@/rules/statistics/overlap";
import { edgeOn, textOn } from "@/theme/contrast";
import { colors, TOUCH } from "@/theme/tokens";
import { disc, shapeOf } from "./markShapes";

/** More marks than this are gathered into dots, as they could not stay near their places. */
const MOST_MARKS = 80;
const MARK_GAP = 15;
const DOT_SQUARE = 20;
const KEY = 20;
const KINDS: readonly MarkKind[] = ["goal", "success", "failure", "plain"];

type Spot = Point & { ids: number[] };
type Stroke = { id: string; d: string; fill: string };
type Layout = { spots: Spot[]; strokes: Stroke[]; tethers: string };

const penAt = ({ x, y }: Point): string => `M${x.toFixed(1)} ${y.toFixed(1)}`;
const isShared = ({ selection }: EventMap): boolean => !(selection.side ?? selection.playerId);

/** Goals keep their exact places. A mark that had to move is tied to its own by a line. */
function marksApart(map: EventMap, frame: PitchFrame, kits: Kits): Layout {
  const byWeight = (mark: Mark): number => KINDS.indexOf(mark.kind);
  const placed = placeApart(
    [...map.marks].sort((a, b) => byWeight(a) - byWeight(b)),
    frame,
    MARK_GAP,
  );
  const strokes = groups(
    placed,
    ({ item }) => item.owner,
    ({ item }) => item.kind,
  ).flatMap(([owner, kinds]) =>
    kinds.map(([kind, spots]) => ({
      id: `marks-${owner}-${kind}`,
      d: spots.map((spot) => penAt(spot) + shapeOf(kind, owner, isShared(map))).join(""),
      fill: kits[owner],
    })),
  );
  return {
    strokes,
    spots: placed.map(({ x, y, item }) => ({ x, y, ids: [item.id] })),
    tethers: placed
      .map((spot) => `${penAt(spot)}L${spot.item.x * frame.width} ${spot.item.y * frame.height}`)
      .join(""),
  };
}

function marksGathered({ marks }: EventMap, frame: PitchFrame): Layout {
  const spots = gather(marks, frame, DOT_SQUARE).map(({ x, y, items }) => ({
    x,
    y,
    ids: items.map(({ id }) => id),
  }));
  const most = Math.max(6, ...spots.map(({ ids }) => ids.length));
  const radius = scaleSqrt([0, most], [0, DOT_SQUARE / 2 - 1]);
  const d = spots.map((spot) => penAt(spot) + disc(Math.max(2, radius(spot.ids.length)))).join("");
  return { spots, strokes: [{ id: "marks-gathered", d, fill: colors.amber }], tethers: "" };
}

type Props = { map: EventMap; frame: PitchFrame; kits: Kits };

/** Events where they were, none hiding another. Each kind of mark is one path, however many. */
export function MarkLayer({ map, frame, kits }: Props): ReactElement {
  const { isPicked, pick } = usePicking();
  const { spots, strokes, tethers } = useMemo(
    () =>
      map.marks.length > MOST_MARKS ? marksGathered(map, frame) : marksApart(map, frame, kits),
    [map, frame, kits],
  );
  const { margin } = frame;
  const selectionAt = ({ ids }: Spot): EventMap["selection"] => ({ ...map.selection, ids });
  const picked = spots.find((spot) => isPicked(selectionAt(spot)));

  function pickNear({ x, y }: Point): void {
    const distance = (spot: Spot): number => Math.hypot(spot.x + margin - x, spot.y + margin - y);
    const nearest = least(spots, distance);
    pick(nearest && distance(nearest) <= TOUCH / 2 ? selectionAt(nearest) : null);
  }

  return (
    <TapSurface onTap={pickNear} style={StyleSheet.absoluteFill}>
      <Svg width={frame.width + 2 * margin} height={frame.height + 2 * margin} aria-hidden>
        <G transform={`translate(${margin} ${margin})`}>
          {tethers ? <Path d={tethers} stroke={colors.night} /> : null}
          {strokes.map(({ id, d, fill }) => (
            <Path
              key={id}
              testID={id}
              d={d}
              fill={fill}
              stroke={textOn(fill)}
              strokeWidth={1.25}
              strokeLinejoin="round"
            />
          ))}
          {picked && (
            <Path d={penAt(picked) + disc(12)} fill="none" stroke={colors.sky} strokeWidth={3} />
          )}
        </G>
      </Svg>
    </TapSurface>
  );
}

/** What the shapes on this map mean. */
export function MarkKey({ map, review }: { map: EventMap; review: Review }): ReactElement {
  const { t } = useTranslation();
  const { squads, kits } = review;
  if (map.marks.length > MOST_MARKS) {
    return <Text className="text-center text-caption text-muted">{t("statistics.dots")}</Text>;
  }
  const nameOf = (kind: MarkKind): string => {
    if (kind === "goal") return t("statistics.goal");
    return kind === "plain" ? t("statistics.unrated") : outcomeName(t, kind, map.selection.figure);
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
                  stroke={edgeOn(kits[owner])}
                />
              </Svg>
              <Text className="text-caption text-ink">{nameOf(kind)}</Text>
            </View>
          ))}
        </View>
      ))}
    </>
  );
}
