import type { Change } from "@/rules/core/change";
import { POSITIONS, type Position, type Tables } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { required } from "@/rules/core/refusal";
import { stationOf } from "@/rules/teams/roles";
import { matchPlayerOf } from "./lineupEdits";
import { findMember, selectSquads, type Member } from "./squads";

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

/** Two teammates change places: two starters, or any two of a team that has no starters. */
export function swapPlaces(tables: Tables, oneId: string, otherId: string): Change {
  const squads = required(selectSquads(tables));
  const { members } = squads[required(findMember(squads, oneId)).side];
  const starters = members.filter(({ status }) => status === "starter");
  const places = placesOf(starters.length > 0 ? starters : members);
  const moved = (id: string, to: string): Tables["matchPlayers"][number] => ({
    ...matchPlayerOf(tables, id),
    place: required(places.get(to)),
  });
  return { matchPlayers: { put: [moved(oneId, otherId), moved(otherId, oneId)] } };
}
