import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Path } from "react-native-svg";
import { PitchLines, type PitchFrame } from "@/component/pitch/PitchLines";
import type { Kits } from "@/component/ui/kits";
import type { Move, MovePath } from "@/rules/statistics/moves";
import { closeUp, placeApart } from "@/rules/statistics/overlap";
import { colors } from "@/theme/tokens";
import { arrow } from "./markShapes";
import { OverPitch, PitchShirt, SHIRT } from "./pitchParts";

const RIM = SHIRT / 2 + 1;

type Props = { move: Move; path: MovePath; frame: PitchFrame; kits: Kits };

/**
 * A shirt for each touch, and a ring round the shot. An arrow is dashed where the record has a gap.
 * Only a shot on target points at the goal. The pitch comes closer if the shirts would be crowded.
 */
export function MovePitch({ move, path, frame: whole, kits }: Props): ReactElement {
  const { width, height, margin } = whole;
  const { zoom, top } = closeUp(path.steps, whole, SHIRT + 12);
  const frame = { width: width * zoom, height: height * zoom, margin };
  // From the shot backwards, so that it keeps its exact place.
  const shirts = placeApart([...path.steps].reverse(), frame, SHIRT + 6).reverse();
  const arrows = (direct: boolean): string =>
    shirts
      .map((to, at) => {
        const from = shirts[at - 1];
        return from && to.item.direct === direct ? arrow(from, to, RIM) : "";
      })
      .join("");
  const shot = shirts.find(({ item }) => item.id === move.shot.id);
  const isOnTarget = move.result === "goal" || move.result === "success";
  const goal = { x: frame.width, y: frame.height / 2 };
  const lines = [
    { id: "move-passes", d: arrows(true), stroke: colors.amber },
    { id: "move-gaps", d: arrows(false), stroke: colors.amber, strokeDasharray: "4 4" },
    { id: "move-shot", d: shot && isOnTarget ? arrow(shot, goal) : "", stroke: colors.white },
  ];
  const visible = { width: width + 2 * margin, height: height + 2 * margin };
  return (
    <View aria-hidden className="overflow-hidden rounded-lg" style={visible}>
      <View style={{ top: -top * frame.height, left: width - frame.width }}>
        <PitchLines {...frame} />
        <OverPitch frame={frame}>
          {lines.map(({ id, ...line }) =>
            line.d ? <Path key={id} testID={id} strokeWidth={2.5} {...line} /> : null,
          )}
          {shot && <Circle cx={shot.x} cy={shot.y} r={RIM + 3} fill={colors.amber} />}
        </OverPitch>
        {shirts.map(({ item: { id, owner, member }, ...at }) => (
          <PitchShirt key={id} at={at} frame={frame} kit={kits[owner]} number={member?.number} />
        ))}
      </View>
    </View>
  );
}
