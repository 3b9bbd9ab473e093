import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ListCard } from "@/component/ui/ListCard";
import type { Drawing } from "@/rules/patterns/drawing";
import { fitBoard } from "./boardFrame";
import { PatternPicture } from "./PatternPicture";

type Props = {
  title: string;
  detail: string;
  drawing: Drawing;
  onPress: () => void;
  testID: string;
  children: ReactNode;
};

const THUMBNAIL = fitBoard({ width: 64, height: 96 });

export function PatternCard({ drawing: { strokes, tokens }, ...card }: Props): ReactElement {
  return (
    <ListCard
      leading={
        <View aria-hidden>
          <PatternPicture frame={THUMBNAIL} strokes={strokes} tokens={tokens} />
        </View>
      }
      {...card}
    />
  );
}
