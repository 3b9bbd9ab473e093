import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { PitchLines } from "@/component/pitch/PitchLines";
import { PITCH } from "@/rules/core/pitch";
import type { Drawing } from "@/rules/patterns/drawing";
import type { BoardFrame } from "./boardFrame";
import { Overlay, StrokeMark, TokenMark } from "./marks";

type Props = Pick<Drawing, "strokes" | "tokens"> & { frame: BoardFrame };

/** The whole pitch, turned and placed so that its attacking end fills the frame, which crops it. */
function Grass({ frame }: { frame: BoardFrame }): ReactElement {
  const { upright, scale, margin } = frame;
  const field = { width: PITCH.length * scale, height: PITCH.width * scale };
  const [width, height] = [field.width + 2 * margin, field.height + 2 * margin];
  const place = upright
    ? { left: (height - width) / 2, top: (width - height) / 2, transform: [{ rotate: "-90deg" }] }
    : { left: frame.width - width, top: 0 };
  return (
    <View className="absolute" style={[{ width, height }, place]}>
      <PitchLines {...field} margin={margin} />
    </View>
  );
}

/** A drawing on the pitch, at any size. */
export const PatternPicture = memo(function PatternPicture(props: Props): ReactElement {
  const { frame, strokes, tokens } = props;
  const { width, height } = frame;
  const ballLast = [...tokens].sort((a, b) => Number(a.isBall ?? 0) - Number(b.isBall ?? 0));
  return (
    <View pointerEvents="none" className="overflow-hidden rounded-lg" style={{ width, height }}>
      <Grass frame={frame} />
      <Overlay frame={frame}>
        {strokes.map((stroke, at) => (
          <StrokeMark key={at} frame={frame} {...stroke} />
        ))}
        {ballLast.map((token, at) => (
          <TokenMark key={at} frame={frame} {...token} />
        ))}
      </Overlay>
    </View>
  );
});
