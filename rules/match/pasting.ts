import { applyChange, findRow, mergeChanges, type Change } from "@/rules/core/change";
import { newId, type Creation } from "@/rules/core/creation";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Player, Position, Tables } from "@/rules/core/model";
import { FieldRefusal, required } from "@/rules/core/refusal";
import { playersOf, usualPosition } from "@/rules/teams/players";
import { ROLES } from "@/rules/teams/roles";
import { linesOf, type Spot } from "@/rules/teams/shapes";
import { matchSquad } from "@/rules/teams/sheet/matching";
import type { Sheet, SheetPlayer } from "@/rules/teams/sheet/sheet";
import { isInMatch } from "@/rules/teams/teams";
import { changeLineup } from "./lineupEdits";
import type { LineupChoice } from "./match";
import { spotsFor } from "./shaping";

/** A line of the sheet, and the player that it makes or updates. */
type Entry = { line: SheetPlayer; player: Player };

/** The sheet's formation, if it has as many players as start. */
export function shapeOfSheet({ shape, players }: Sheet): string | undefined {
  const starters = players.filter(({ status }) => status === "starter");
  return shape && linesOf(shape).flat().length === starters.length ? shape : undefined;
}

/** A report gives a formation and no positions, and lists each line from right to left. */
function reportedSpots(sheet: Sheet): Map<SheetPlayer, Spot> {
  const shape = shapeOfSheet(sheet);
  const starters = sheet.players.filter(({ status }) => status === "starter");
  const byNumber = starters.every(({ number }, at) => number > (starters[at - 1]?.number ?? 0));
  if (!shape || byNumber || starters.slice(1).some(({ position }) => position)) return new Map();
  const spots = linesOf(shape).flatMap((line) => line.reverse());
  return new Map(starters.map((line, at) => [line, required(spots[at])]));
}

/** For a new player of whose position the sheet says nothing. It makes no second keeper. */
function assumedPosition({ players }: Sheet, { number }: SheetPlayer): Position {
  const usual = usualPosition(number);
  const inGoal = number === 1 && !players.some(({ position }) => position === "GK");
  return usual === "GK" && !inGoal ? "MF" : usual;
}

function lineupOf(sheet: Sheet, entries: readonly Entry[], reported: Map<SheetPlayer, Spot>) {
  const shape = shapeOfSheet(sheet);
  const starters = entries
    .filter(({ line }) => line.status === "starter")
    .map(({ line, player }) => ({ ...player, role: line.role ?? "" }));
  const spots = shape ? spotsFor(starters, shape) : undefined;
  return entries.flatMap(({ line, player }): LineupChoice[] => {
    const spot = reported.get(line) ?? spots?.get(player.id);
    const role = line.role ?? spot?.role ?? "";
    return line.status ? [{ playerId: player.id, status: line.status, ...spot, role }] : [];
  });
}

function readInto(tables: Tables, teamId: string, sheet: Sheet, creation: Creation) {
  if (sheet.players.length === 0) throw new FieldRefusal("sheet", "teams.sheet.noPlayers");
  const { found, displaced } = matchSquad(playersOf(tables, teamId), sheet.players);
  const reported = reportedSpots(sheet);
  const entries = [...found].map(([line, { was, name, renames }]): Entry => {
    const { number } = line;
    const blank = { id: newId(creation, `shirt ${number}`), teamId, notes: "", bundledId: null };
    const { shirtName, ...kept }: Omit<Player, "number" | "name" | "position"> = was ?? blank;
    const role = reported.get(line)?.role;
    const position =
      line.position ??
      (renames ? undefined : was?.position) ??
      (role ? ROLES[role].line : (was?.position ?? assumedPosition(sheet, line)));
    const player = { ...kept, ...(shirtName && !renames && { shirtName }), number, name, position };
    return { line, player };
  });
  const put = [
    ...entries.map(({ player }) => player),
    ...displaced.map(({ player, number }) => ({ ...player, number })),
  ];
  return { squad: { players: { put } }, lineup: lineupOf(sheet, entries, reported) };
}

/** Adds or updates a team's players and, if the sheet says who starts, its lineup in the match. */
export function pasteIntoLineup(
  tables: Tables,
  teamId: string,
  sheet: Sheet,
  creation: Creation,
): Change {
  const { squad, lineup } = readInto(tables, teamId, sheet, creation);
  if (lineup.length === 0) return squad;
  return mergeChanges(squad, changeLineup(applyChange(tables, squad), teamId, lineup));
}

/** The same in the team editor. The lineup is saved for the next match, or one that has not begun. */
export function pasteIntoTeam(
  tables: Tables,
  teamId: string,
  sheet: Sheet,
  creation: Creation,
): Change {
  const team = required(findRow(tables.teams, teamId));
  const { squad, lineup } = readInto(tables, teamId, sheet, creation);
  if (lineup.length === 0) return squad;
  const entries = tables.events.length + tables.substitutions.length + tables.bookings.length;
  const waiting = isInMatch(tables, teamId) && selectMatch(tables)?.status === "setup" && !entries;
  return mergeChanges(waiting ? pasteIntoLineup(tables, teamId, sheet, creation) : squad, {
    teams: { put: [{ ...team, formation: shapeOfSheet(sheet) ?? "", savedLineup: lineup }] },
  });
}
