import { colord, extend } from "colord";
import lab from "colord/plugins/lab";
import { greatest, min } from "d3-array";
import type { Owner } from "@/rules/match/owner";
import type { Squads } from "@/rules/match/squads";
import { textOn } from "@/theme/contrast";
import { colors, swatches } from "@/theme/tokens";

extend([lab]);

/** On colord's scale of perceived difference, from 0 to 1. */
const CLASH = 0.25;

export type Kits = Record<Owner, string>;

/** The teams' own colours, unless they clash: then the away team changes into black or white. */
export function kitsOf({ home, away }: Squads): Kits {
  const clash = colord(home.team.color).delta(away.team.color) < CLASH;
  return {
    home: home.team.color,
    away: clash ? textOn(home.team.color) : away.team.color,
    none: colors.line,
  };
}

/** For a new team: of the swatches that show on grass, the least like any of these teams' colours. */
export function unusedKit(teams: readonly { color: string }[]): string {
  const used = [...new Set(teams.map(({ color }) => color))];
  const visible = Object.values(swatches).filter((it) => colord(it).delta(colors.grass) >= CLASH);
  const apart = (color: string): number => min(used, (it) => colord(color).delta(it)) ?? 1;
  return greatest(visible, apart) ?? swatches.red;
}
