import type { Entry, Side } from "@/rules/core/model";
import { findMember, type Squads } from "./squads";

/** Whose an entry is: a side's, or `none` while it has no team. */
export type Owner = Side | "none";
export const OWNERS: readonly Owner[] = ["home", "away", "none"];

/** The team that an entry is about. An event may have none yet, and a note names a player or none. */
export function teamOf(entry: Entry, squads: Squads): string | null {
  if (entry.kind === "event" || entry.kind === "substitution") return entry.teamId;
  return findMember(squads, entry.playerId ?? null)?.teamId ?? null;
}

export function ownerOf(entry: Entry, squads: Squads): Owner {
  const teamId = teamOf(entry, squads);
  if (teamId === squads.home.team.id) return "home";
  return teamId === squads.away.team.id ? "away" : "none";
}
