import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSize } from "@/component/pitch/useSize";
import { isSameToken } from "@/rules/patterns/drawing";
import { selectSketch } from "@/rules/patterns/patterns";
import { landFinger, liftFinger, moveFinger, useBoard } from "@/state/board";
import { useTables } from "@/state/tables";
import { TOUCH } from "@/theme/tokens";
import { fitBoard, touchedPoint, type BoardFrame } from "./boardFrame";
import { TOKEN_RADIUS } from "./marks";
import { PatternPicture } from "./PatternPicture";
import { UnderFinger } from "./UnderFinger";

function Surface({ id, frame }: { id: string; frame: BoardFrame }): ReactElement {
  const { t } = useTranslation();
  const strokes = useTables((tables) => selectSketch(tables, id).strokes);
  const tokens = useTables((tables) => selectSketch(tables, id).tokens);
  const held = useBoard((board) => board.held?.token);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId("board")
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => {
      Keyboard.dismiss();
      landFinger(id, touchedPoint(frame, touch), Math.max(TOKEN_RADIUS, TOUCH / 2 / frame.scale));
    })
    .onStart((touch) => moveFinger(touchedPoint(frame, touch)))
    .onUpdate((touch) => moveFinger(touchedPoint(frame, touch)))
    .onEnd((touch, lifted) => {
      if (lifted) moveFinger(touchedPoint(frame, touch));
    })
    // Also when the system or a second finger interrupts: what was drawn so far is kept.
    .onFinalize(() => liftFinger(id));
  return (
    <GestureDetector gesture={pan}>
      <View
        testID="board"
        accessible
        role="img"
        aria-label={t("patterns.board", { strokes: strokes.length, players: tokens.length })}
        collapsable={false}
      >
        <PatternPicture
          frame={frame}
          strokes={strokes}
          tokens={held ? tokens.filter((token) => !isSameToken(token, held)) : tokens}
        />
        <UnderFinger frame={frame} />
      </View>
    </GestureDetector>
  );
}

/** The pitch to draw on, as large as the room that is left for it. */
export function Board({ id }: { id: string }): ReactElement {
  const [room, onLayout] = useSize();
  return (
    <View testID="board-room" className="flex-1" onLayout={onLayout}>
      <View className="items-center justify-center" style={StyleSheet.absoluteFill}>
        {room && <Surface id={id} frame={fitBoard(room)} />}
      </View>
    </View>
  );
}
