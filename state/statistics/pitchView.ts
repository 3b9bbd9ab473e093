import { findRow } from "@/rules/core/change";
import type { Subject } from "@/rules/log/subject";
import { selectSquads, sideOfTeam } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { showInStatistics, useStatisticsView } from "./statistics";

/** A zone belongs to the number that brought it, so it goes with that subject. */
export function showSubject(subject: Partial<Subject>, moves = false): void {
  showInStatistics({ subject, moves, zone: null });
}

/** Opens Pitch on the Moves of a shot's team, with that shot's drawn. */
export function showMove(shotId: number): void {
  const tables = useTables.getState();
  const squads = selectSquads(tables);
  const side = squads && sideOfTeam(squads, findRow(tables.events, shotId)?.teamId ?? null);
  showSubject({ figure: "shots" }, true);
  showInStatistics({
    page: "pitch",
    side: side ?? useStatisticsView.getState().side,
    bothTeams: !side,
    playerId: null,
    shotId,
  });
}
