import type { Point } from "@/rules/core/pitch";
import type { RoleCode } from "./roles";

/** One position of a formation: x from the team's own goal forwards, y from its left. */
export type Spot = { role: RoleCode; place: Point };

/** The formations on offer, by players a side. A shape counts the outfield lines from the back. */
export const SHAPES: Readonly<Record<number, readonly string[]>> = {
  5: ["1-2-1", "2-2", "2-1-1"],
  6: ["2-2-1", "2-1-2", "1-3-1"],
  7: ["2-3-1", "3-2-1", "3-1-2", "2-1-2-1"],
  8: ["3-3-1", "2-3-2", "3-2-2", "2-4-1"],
  9: ["3-3-2", "3-2-3", "3-4-1", "2-4-2", "4-3-1"],
  10: ["4-4-1", "4-3-2", "3-4-2", "3-3-3"],
  11: [
    ...["4-4-2", "4-3-3", "4-2-3-1", "4-1-4-1", "4-4-1-1", "4-3-1-2"],
    ...["3-5-2", "3-4-3", "3-4-2-1", "5-3-2", "5-4-1", "5-2-3"],
  ],
};

const BACK = 0.25;
const FRONT = 0.85;
/** Between neighbours in a line that has nobody on the wings. */
const NARROW_GAP = 0.26;

type LineRoles = { centre: RoleCode; wings?: [RoleCode, RoleCode] };

function rolesOf(lines: readonly number[], at: number, count: number): LineRoles {
  const last = lines.length - 1;
  if (at === 0) return { centre: "CB", wings: count > 3 ? ["LB", "RB"] : undefined };
  if (at === last) return { centre: "ST", wings: count > 2 ? ["LW", "RW"] : undefined };
  const behindLoneStriker = count === 3 && at === last - 1 && lines[last] === 1;
  if (behindLoneStriker && at > 1) return { centre: "AM", wings: ["LW", "RW"] };
  if (behindLoneStriker || count > 3) return { centre: "CM", wings: ["LM", "RM"] };
  if (last > 2 && at === last - 1) return { centre: "AM" };
  return { centre: last > 2 && at === 1 && count < 3 ? "DM" : "CM" };
}

const rounded = (value: number): number => Math.round(value * 1000) / 1000;

/** The lines of a shape such as `4-2-3-1`, from the keeper's forwards, each from left to right. */
export function linesOf(shape: string): Spot[][] {
  const counts = shape.split("-").map(Number);
  const outfield = counts.map((count, at) => {
    const { centre, wings } = rolesOf(counts, at, count);
    const x = rounded(BACK + ((FRONT - BACK) * at) / (counts.length - 1));
    const gap = wings ? 1 / count : NARROW_GAP;
    return Array.from({ length: count }, (_, across): Spot => {
      const wing = across === 0 ? wings?.[0] : across === count - 1 ? wings?.[1] : undefined;
      const y = rounded(0.5 + (across - (count - 1) / 2) * gap);
      return { role: wing ?? centre, place: { x, y } };
    });
  });
  return [[{ role: "GK", place: { x: 0, y: 0.5 } }], ...outfield];
}
