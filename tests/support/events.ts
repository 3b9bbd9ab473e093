import { findRow } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";

/** Who each stored event is credited to, as `FRA 9`, `FRA` or nothing. */
export function credits({ events, teams, players }: Tables) {
  return events.map(({ teamId, playerId }) =>
    [findRow(teams, teamId)?.code, findRow(players, playerId)?.number].filter(Boolean).join(" "),
  );
}
