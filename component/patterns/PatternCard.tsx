import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ListCard } from "@/component/ui/ListCard";
import type { Drawing } from "@/rules/patterns/drawing";
import { viewOf } from "@/rules/patterns/views";
import { fitBoard } from "./boardFrame";
import { PatternPicture } from "./PatternPicture";

type Props = {
  title: string;
  detail: string;
  drawing: Drawing;
  onPress: () => void;
  testID: string;
  /** Icon buttons. They stand in a column, which leaves the title its room. */
  children: ReactNode;
};

const ROOM = { width: 76, height: 124 };
const THUMBNAILS = { pitch: fitBoard(ROOM, "pitch"), box: fitBoard(ROOM, "box") };

export function PatternCard({ drawing, children, ...card }: Props): ReactElement {
  const { strokes, tokens } = drawing;
  return (
    <ListCard
      leading={
        <View aria-hidden>
          <PatternPicture frame={THUMBNAILS[viewOf(drawing)]} strokes={strokes} tokens={tokens} />
        </View>
      }
      {...card}
    >
      <View>{children}</View>
    </ListCard>
  );
}
