import type { ReactElement, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { Layer } from "@/component/touch/Layer";
import { useSheet, type Step } from "@/state/tagging/sheet";

type Props = { when: (step: Step) => boolean; box: ViewStyle; children?: ReactNode };

/** A layer that watches the step itself, so that showing it draws nothing else again. */
export function StepLayer({ when, box, children }: Props): ReactElement {
  return (
    <Layer shown={useSheet(({ step }) => when(step))} box={box}>
      {children}
    </Layer>
  );
}
