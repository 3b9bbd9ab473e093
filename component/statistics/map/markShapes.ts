import type { Point } from "@/rules/core/pitch";
import type { Owner } from "@/rules/match/owner";
import type { MarkKind } from "@/rules/statistics/map";

type Corner = readonly [x: number, y: number];

/** An outline in relative path commands: it is drawn around wherever the pen was moved to. */
function outline(corners: Corner[], turn = 0): string {
  const [sin, cos] = [Math.sin(turn), Math.cos(turn)];
  const points = corners.map(([x, y]) => [x * cos - y * sin, x * sin + y * cos] as const);
  const steps = points.map(([x, y], at) => {
    const [fromX, fromY] = points[at - 1] ?? [0, 0];
    return `${(x - fromX).toFixed(1)} ${(y - fromY).toFixed(1)}`;
  });
  return `m${steps.join(" ")}z`;
}

function regular(count: number, radiusAt: (corner: number) => number): Corner[] {
  return Array.from({ length: count }, (_, at) => {
    const angle = (2 * Math.PI * at) / count;
    return [radiusAt(at) * Math.sin(angle), -radiusAt(at) * Math.cos(angle)];
  });
}

export function disc(radius: number): string {
  const r = radius.toFixed(1);
  const across = (2 * Number(r)).toFixed(1);
  return `m-${r} 0a${r} ${r} 0 0 0 ${across} 0a${r} ${r} 0 0 0 -${across} 0z`;
}

const [ARM, HUB] = [6.5, 2];
const PLUS = [1, -1].flatMap((sign): Corner[] => [
  [-HUB * sign, -ARM * sign],
  [HUB * sign, -ARM * sign],
  [HUB * sign, -HUB * sign],
  [ARM * sign, -HUB * sign],
  [ARM * sign, HUB * sign],
  [HUB * sign, HUB * sign],
]);
const STAR = outline(regular(10, (corner) => (corner % 2 === 0 ? 9 : 4)));
const RING = `${disc(7)}m7 0${disc(3)}`;
const TRIANGLE = regular(3, () => 6.5);

const USUAL: Record<MarkKind, string> = {
  goal: STAR,
  ownGoal: RING,
  success: disc(5),
  failure: outline(PLUS, Math.PI / 4),
  plain: outline(TRIANGLE),
};
const VISITING: Record<MarkKind, string> = {
  ...USUAL,
  success: outline(regular(4, () => 6.5)),
  failure: outline(PLUS),
  plain: outline(TRIANGLE, Math.PI),
};

/** Outcomes differ by shape, and so do the teams when they share a map. */
export function shapeOf(kind: MarkKind, owner: Owner, isShared: boolean): string {
  return (isShared && owner === "away" ? VISITING : USUAL)[kind];
}

export function penAt({ x, y }: Point): string {
  return `M${x.toFixed(1)} ${y.toFixed(1)}`;
}

const BARB = { length: 7, angle: 0.45 };

/** A line with a head, which stops `short` points before `to`. Nothing if there is no room for it. */
export function arrow(from: Point, to: Point, short = 0): string {
  if (Math.hypot(to.x - from.x, to.y - from.y) < short + BARB.length) return "";
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const back = ({ x, y }: Point, length: number, turn = 0): Point => ({
    x: x - length * Math.cos(heading + turn),
    y: y - length * Math.sin(heading + turn),
  });
  const tip = back(to, short);
  const starts = [from, back(tip, BARB.length, BARB.angle), back(tip, BARB.length, -BARB.angle)];
  return starts.map((start) => `${penAt(start)}L${penAt(tip).slice(1)}`).join("");
}
