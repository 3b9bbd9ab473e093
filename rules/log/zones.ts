import type { MatchEvent } from "@/rules/core/model";
import { locationOf, orient, type Point } from "@/rules/core/pitch";
import type { Owner } from "@/rules/match/owner";

export const THIRDS = [1, 2, 3] as const;
export type Third = (typeof THIRDS)[number];
/** Seen from the team that attacks: own third first, left lane first. No lane is the whole third. */
export type Zone = { third: Third; lane: Third | null };

/** Where an event was, as its own team sees the pitch: attacking x = 1, with y = 0 on its left. */
export function attackingPlace(event: MatchEvent, owner: Owner): Point | null {
  const place = locationOf(event);
  return place && owner === "away" ? orient(place, true) : place;
}

export function thirdOf(fraction: number): Third {
  if (fraction < 1 / 3) return 1;
  return fraction < 2 / 3 ? 2 : 3;
}

export function isInZone(place: Point | null, { third, lane }: Zone): boolean {
  return place !== null && thirdOf(place.x) === third && (!lane || thirdOf(place.y) === lane);
}
