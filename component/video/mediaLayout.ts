import type { Size } from "@/component/ui/box";
import { TOUCH } from "@/theme/tokens";

export type MediaLayout = {
  picture: Size;
  /** How many columns of buttons are beside the picture; `null` for a row under it. */
  columns: number | null;
  /** Whether the scrubber fits among them. */
  scrubber: boolean;
};

const SHAPE = 16 / 9;
/** Back, the two skips and the options. */
const BUTTONS = 4;
const SHORTEST_SCRUBBER = 3 * TOUCH;

function fit({ width, height }: Size): Size {
  const across = Math.max(0, Math.floor(Math.min(width, height * SHAPE)));
  return { width: across, height: Math.floor(across / SHAPE) };
}

/** The largest picture that leaves room in `box` for the controls, which never cover it. */
export function mediaLayout(box: Size): MediaLayout {
  const rows = Math.max(1, Math.floor(box.height / TOUCH));
  const columns = Math.ceil(BUTTONS / rows);
  const beside = fit({ ...box, width: box.width - columns * TOUCH });
  const above = fit({ ...box, height: box.height - TOUCH });
  if (above.width >= beside.width) return { picture: above, columns: null, scrubber: true };
  const roomy = box.width - beside.width >= SHORTEST_SCRUBBER && rows > BUTTONS / 2;
  return { picture: beside, columns: roomy ? 2 : columns, scrubber: roomy };
}
