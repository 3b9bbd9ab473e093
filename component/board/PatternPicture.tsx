import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { PitchLines } from "@/component/pitch/PitchLines";
import type { Drawing } from "@/rules/patterns/drawing";
import type { BoardFrame } from "./boardFrame";
import { Overlay, StrokeMark, TokenMark } from "./marks";

type Props = Drawing & { frame: BoardFrame };

/** A drawing on the upright pitch, at any size. */
export const PatternPicture = memo(function PatternPicture(props: Props): ReactElement {
  const { frame, strokes, tokens } = props;
  const { width, height } = frame;
  return (
    <View pointerEvents="none" style={{ width, height }}>
      <View
        style={{
          position: "absolute",
          left: (width - height) / 2,
          top: (height - width) / 2,
          width: height,
          height: width,
          transform: [{ rotate: "-90deg" }],
        }}
      >
        <PitchLines {...frame.pitch} />
      </View>
      <Overlay frame={frame}>
        {strokes.map((stroke, at) => (
          <StrokeMark key={at} {...stroke} />
        ))}
        {tokens.map((token, at) => (
          <TokenMark key={at} {...token} />
        ))}
      </Overlay>
    </View>
  );
});
