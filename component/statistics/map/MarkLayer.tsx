import { flatGroup, least, sort } from "d3-array";
import { scaleSqrt } from "d3-scale";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Path } from "react-native-svg";
import type { PitchFrame } from "@/component/pitch/PitchLines";
import { usePicking } from "@/component/statistics/picking";
import { TapSurface } from "@/component/statistics/TapSurface";
import type { Kits } from "@/component/ui/kits";
import type { Point } from "@/rules/core/pitch";
import type { EventMap, Mark, MarkKind } from "@/rules/statistics/map";
import { gather, placeApart } from "@/rules/statistics/overlap";
import { textOn } from "@/theme/contrast";
import { colors, TOUCH } from "@/theme/tokens";
import { arrow, disc, penAt, shapeOf } from "./markShapes";
import { OverPitch } from "./pitchParts";

/** More marks than this are gathered into dots, as they could not stay near their places. */
const MOST_MARKS = 80;
const MARK_GAP = 15;
const DOT_SQUARE = 20;
export const KINDS: readonly MarkKind[] = ["goal", "ownGoal", "success", "failure", "plain"];

type Spot = Point & { items: Mark[] };
type Stroke = { id: string; d: string; fill: string };
type Layout = { spots: Spot[]; strokes: Stroke[]; tethers: string };

export const isGathered = ({ marks }: EventMap): boolean => marks.length > MOST_MARKS;
export const isShared = ({ selection }: EventMap): boolean =>
  !(selection.side ?? selection.playerId);

/** Goals keep their exact places. A mark that had to move is tied to its own by a line. */
function marksApart(map: EventMap, frame: PitchFrame, kits: Kits): Layout {
  const goalsFirst = sort(map.marks, ({ kind }) => KINDS.indexOf(kind));
  const placed = placeApart(goalsFirst, frame, MARK_GAP);
  const strokes = flatGroup(
    placed,
    ({ item }) => item.owner,
    ({ item }) => item.kind,
  ).map(([owner, kind, spots]) => ({
    id: `marks-${owner}-${kind}`,
    d: spots.map((spot) => penAt(spot) + shapeOf(kind, owner, isShared(map))).join(""),
    fill: kits[owner],
  }));
  return {
    strokes,
    spots: placed.map(({ x, y, item }) => ({ x, y, items: [item] })),
    tethers: placed
      .map((spot) => `${penAt(spot)}L${spot.item.x * frame.width} ${spot.item.y * frame.height}`)
      .join(""),
  };
}

function marksGathered({ marks }: EventMap, frame: PitchFrame): Layout {
  const spots = gather(marks, frame, DOT_SQUARE);
  const most = Math.max(6, ...spots.map(({ items }) => items.length));
  const radius = scaleSqrt([0, most], [0, DOT_SQUARE / 2 - 1]);
  const d = spots.map((at) => penAt(at) + disc(Math.max(2, radius(at.items.length)))).join("");
  return { spots, strokes: [{ id: "marks-gathered", d, fill: colors.amber }], tethers: "" };
}

type Props = { map: EventMap; frame: PitchFrame; kits: Kits };

/** Events where they were, none hiding another. Each kind of mark is one path, however many. */
export function MarkLayer({ map, frame, kits }: Props): ReactElement {
  const { isPicked, pick } = usePicking();
  const { spots, strokes, tethers } = useMemo(
    () => (isGathered(map) ? marksGathered(map, frame) : marksApart(map, frame, kits)),
    [map, frame, kits],
  );
  const { margin } = frame;
  const selectionAt = ({ items }: Spot): EventMap["selection"] => ({
    ...map.selection,
    ids: items.map(({ id }) => id),
  });
  const picked = spots.find((spot) => isPicked(selectionAt(spot)));
  const inPoints = ({ x, y }: Point): Point => ({ x: x * frame.width, y: y * frame.height });
  // Among dots, only the passes of the picked one are drawn.
  const arrows = (picked?.items ?? (isGathered(map) ? [] : map.marks))
    .map((mark) => (mark.to ? arrow(inPoints(mark), inPoints(mark.to)) : ""))
    .join("");

  function pickNear({ x, y }: Point): void {
    const distance = (spot: Spot): number => Math.hypot(spot.x + margin - x, spot.y + margin - y);
    const nearest = least(spots, distance);
    pick(nearest && distance(nearest) <= TOUCH / 2 ? selectionAt(nearest) : null);
  }

  return (
    <TapSurface onTap={pickNear} style={StyleSheet.absoluteFill}>
      <OverPitch frame={frame}>
        {arrows ? (
          <Path
            testID="mark-arrows"
            d={arrows}
            stroke={picked ? colors.white : colors.amber}
            strokeWidth={picked ? 2.5 : 1.5}
          />
        ) : null}
        {tethers ? <Path d={tethers} stroke={colors.night} /> : null}
        {strokes.map(({ id, d, fill }) => (
          <Path
            key={id}
            testID={id}
            d={d}
            fill={fill}
            fillRule="evenodd"
            stroke={textOn(fill)}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        ))}
        {picked && (
          <Path d={penAt(picked) + disc(12)} fill="none" stroke={colors.sky} strokeWidth={3} />
        )}
      </OverPitch>
    </TapSurface>
  );
}
