import type { Owner } from "@/rules/stats/timeline";

/** An outline in relative path commands: it is drawn around wherever the pen was moved to. */
function polygon(corners: number, radiusAt: (corner: number) => number): string {
  const points = Array.from({ length: corners }, (_, at) => {
    const angle = (2 * Math.PI * at) / corners;
    return [radiusAt(at) * Math.sin(angle), -radiusAt(at) * Math.cos(angle)] as const;
  });
  const steps = points.map(([x, y], at) => {
    const [fromX, fromY] = points[at - 1] ?? [0, 0];
    return `${(x - fromX).toFixed(1)} ${(y - fromY).toFixed(1)}`;
  });
  return `m${steps.join(" ")}z`;
}

/** Each team has a shape of its own, so that they differ by more than colour. */
export const SHOT_MARK: Record<Owner, string> = {
  home: "m-5 0a5 5 0 0 0 10 0a5 5 0 0 0 -10 0z",
  away: polygon(4, () => 6.5),
  none: polygon(3, () => 6.5),
};

export const GOAL_MARK = polygon(10, (corner) => (corner % 2 === 0 ? 10 : 4.5));
