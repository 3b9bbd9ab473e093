import { useMemo, type ReactElement, type SyntheticEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { Size } from "@/component/ui/box";
import { useSize } from "@/component/ui/useSize";
import { withoutMarks } from "@/rules/patterns/drawing";
import { selectSketch } from "@/rules/patterns/patterns";
import { NOTHING_LIFTED } from "@/rules/patterns/touch";
import { viewOf } from "@/rules/patterns/views";
import { useTables } from "@/state/core/tables";
import { useBoard } from "@/state/patterns/board";
import { fitBoard } from "./boardFrame";
import { PatternPicture } from "./PatternPicture";
import { UnderFinger } from "./UnderFinger";
import { useBoardGesture } from "./useBoardGesture";

/** A browser would otherwise take the focus from the label that the same touch has just opened. */
const KEEP_FOCUS = { onMouseDown: (event: SyntheticEvent) => event.preventDefault() };

function Surface({ id, room }: { id: string; room: Size }): ReactElement {
  const { t } = useTranslation();
  const strokes = useTables((tables) => selectSketch(tables, id).strokes);
  const tokens = useTables((tables) => selectSketch(tables, id).tokens);
  const view = useTables((tables) => viewOf(selectSketch(tables, id)));
  const lifted = useBoard(({ touch }) => touch?.lifted ?? NOTHING_LIFTED);
  const frame = useMemo(() => fitBoard(room, view), [room, view]);
  const [surface, gesture] = useBoardGesture(id, frame);
  const players = tokens.filter(({ isBall }) => !isBall).length;
  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        testID="board"
        accessible
        role="img"
        aria-label={t(`patterns.board.${view}`, { strokes: strokes.length, players })}
        collapsable={false}
        {...KEEP_FOCUS}
      >
        <PatternPicture frame={frame} {...withoutMarks({ strokes, tokens }, lifted)} />
        <UnderFinger frame={frame} tokens={tokens} />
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
        {room && <Surface id={id} room={room} />}
      </View>
    </View>
  );
}
