import { POSITIONS, type Position } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { stationOf } from "@/rules/teams/roles";
import type { Member } from "./squads";

/** How far from its own goal each line stands. */
export const LINE_DEPTH: Record<Position, number> = { GK: 0, DF: 0.25, MF: 0.55, FW: 0.85 };

export type Placeable = Pick<Member, "id" | "role" | "position" | "place">;

/**
 * Where each of these teammates stands, by id: x from their own goal forwards, y from their left.
 * One who was never given a place is spread along the line of his role.
 */
export function placesOf(members: readonly Placeable[]): Map<string, Point> {
  return new Map(
    POSITIONS.flatMap((position) =>
      members
        .filter((member) => stationOf(member).line === position)
        .sort((a, b) => stationOf(a).flank - stationOf(b).flank)
        .map(({ id, place }, at, line): [string, Point] => [
          id,
          place ?? { x: LINE_DEPTH[position], y: (at + 0.5) / line.length },
        ]),
    ),
  );
}
