import { colord, extend } from "colord";
import lab from "colord/plugins/lab";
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
  const [best] = Object.values(swatches)
    .filter((color) => colord(color).delta(colors.grass) >= CLASH)
    .map((color) => ({ color, apart: Math.min(1, ...used.map((it) => colord(color).delta(it))) }))
    .sort((a, b) => b.apart - a.apart);
  return best?.color ?? swatches.red;
}
