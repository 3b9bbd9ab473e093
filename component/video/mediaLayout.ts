import { TOUCH } from "@/theme/tokens";

type Size = { width: number; height: number };

export type MediaLayout = {
  picture: Size;
  /** Whether the controls are in a row under the picture, rather than beside it. */
  below: boolean;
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
  const beside = fit({ ...box, width: box.width - Math.ceil(BUTTONS / rows) * TOUCH });
  const above = fit({ ...box, height: box.height - TOUCH });
  if (above.width >= beside.width) return { picture: above, below: true, scrubber: true };
  const side = box.width - beside.width;
  const buttonRows = Math.ceil(BUTTONS / Math.floor(side / TOUCH));
  return {
    picture: beside,
    below: false,
    scrubber: side >= SHORTEST_SCRUBBER && buttonRows < rows,
  };
}
