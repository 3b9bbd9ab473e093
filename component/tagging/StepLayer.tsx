import type { ComponentProps, ReactElement } from "react";
import { Layer } from "@/component/touch/Layer";
import { useAtOnce, type Read } from "@/state/tagging/watch";

type Props = Omit<ComponentProps<typeof Layer>, "shown"> & { when: Read<boolean> };

/** A layer that watches the step itself, so that showing it draws nothing else again. */
export function StepLayer({ when, ...layer }: Props): ReactElement {
  return <Layer shown={useAtOnce(when)} {...layer} />;
}
