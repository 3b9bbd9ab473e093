import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Path } from "react-native-svg";
import { PitchLines, type PitchFrame } from "@/component/pitch/PitchLines";
import type { Kits } from "@/component/ui/kits";
import type { Move, MovePath } from "@/rules/statistics/moves";
import { closeUp, placeApart } from "@/rules/statistics/overlap";
import { colors } from "@/theme/tokens";
import { arrow } from "./markShapes";
import { LAYER, OverPitch, PitchShirt, SHIRT } from "./pitchParts";

const RIM = SHIRT / 2 + 1;

type Props = { move: Move; path: MovePath; frame: PitchFrame; kits: Kits };

/**
 * A shirt for each touch, and a ring round the shot. An arrow is dashed where the record has a gap.
 * Only a shot on target points at the goal.
 */
function MoveLayer({ move, path, frame, kits }: Props): ReactElement {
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
  const lines = [
    { id: "move-passes", d: arrows(true), stroke: colors.amber },
    { id: "move-gaps", d: arrows(false), stroke: colors.amber, strokeDasharray: "4 4" },
    {
      id: "move-shot",
      d: shot && isOnTarget ? arrow(shot, { x: frame.width, y: frame.height / 2 }) : "",
      stroke: colors.white,
    },
  ];
  return (
    <View aria-hidden style={LAYER}>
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
  );
}

/** The pitch with a move on it, from closer up if its shirts would crowd each other. */
export function MovePitch({ frame, ...drawn }: Props): ReactElement {
  const { width, height, margin } = frame;
  const { zoom, top } = closeUp(drawn.path.steps, frame, SHIRT + 12);
  const near = { width: width * zoom, height: height * zoom, margin };
  return (
    <View
      className="overflow-hidden rounded-lg"
      style={{ width: width + 2 * margin, height: height + 2 * margin }}
    >
      <View
        className="absolute"
        style={{ right: 0, top: -top * near.height, width: near.width + 2 * margin }}
      >
        <PitchLines {...near} />
        <MoveLayer frame={near} {...drawn} />
      </View>
    </View>
  );
}
