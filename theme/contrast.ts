import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import { colors } from "./tokens";

extend([a11y]);

/** Black or white, whichever reads better on a colour that the user picked. */
export function textOn(background: string): string {
  const ground = colord(background);
  return ground.contrast(colors.white) >= ground.contrast(colors.black)
    ? colors.white
    : colors.black;
}

/** An edge that keeps a pale colour, such as a white shirt, visible on a white screen. */
export function edgeOn(background: string): string {
  return colord(background).contrast(colors.white) < 1.5 ? colors.muted : background;
}
