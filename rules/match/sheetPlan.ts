import { lruMemoize } from "reselect";
import { findRow } from "@/rules/core/change";
import { newId, type Creation } from "@/rules/core/creation";
import type { Player, Position, Tables } from "@/rules/core/model";
import { inShirt } from "@/rules/teams/names";
import { playersOf, usualPosition } from "@/rules/teams/players";
import { roleCodeOf, ROLES } from "@/rules/teams/roles";
import { SHAPES } from "@/rules/teams/shapes";
import type { PastedSheet } from "@/rules/teams/sheet/form";
import { nameOf, numbering, renames, rowsOf, type Row } from "@/rules/teams/sheet/rows";
import { readSheet } from "@/rules/teams/sheet/sheet";
import { sideOf, type Side } from "@/rules/teams/sheet/side";
import { isInMatch } from "@/rules/teams/teams";
import { FULL_SIDE, hasBegun, selectPlayersASide } from "./lineupEdits";
import { choiceOf, type LineupChoice } from "./match";
import { lineUpFrom, startersOf, type Listing, type Picked } from "./sheetLineup";

/** A sheet that is pasted into a column of Lineup, or into the team editor. */
export type Paste = PastedSheet & {
  teamId: string;
  /** As it is being typed, since a new team is saved together with its sheet. */
  teamName: string;
  into: "lineup" | "team";
  /** The name of a shirt that has only a number. */
  nameFor: (number: number) => string;
  creation: Creation;
};

export type LineupChange = { before: Picked[]; after: Picked[] };

/** All that a sheet will do. The preview shows it, and saving carries it out. */
export type Plan = {
  rows: Row[];
  /** The text has more lines than are read. */
  isCut: boolean;
  /** Each ticked row's player, as he will be. */
  players: Map<Row, Player>;
  displaced: Player[];
  /** What the sheet says of who starts, and whether that is taken. */
  side: Side | null;
  setsLineup: boolean;
  /** Taking it would rewrite the kickoff of a match that has begun. */
  isLate: boolean;
  inMatch?: LineupChange;
  saved?: LineupChange;
};

/** The longest bench that a list with no headings is taken to have, in the team editor. */
const BENCH = 7;

function picking(players: readonly Player[], choices: readonly LineupChoice[]): Picked[] {
  return players.map(({ id, position }) => {
    const { status = "out", role = "", place } = choices.find((it) => it.playerId === id) ?? {};
    return { id, position, status, role, place };
  });
}

/** For a new player of whose position the sheet says nothing. It makes no second keeper. */
function assumedPosition(number: number, hasKeeper: boolean): Position {
  const usual = usualPosition(number);
  return usual === "GK" && (number !== 1 || hasKeeper) ? "MF" : usual;
}

function playersFrom(
  rows: readonly Row[],
  numbers: Map<Row, number>,
  paste: Paste,
): Map<Row, Player> {
  const { teamId, creation, nameFor } = paste;
  const hasKeeper = rows.some(({ ticked, line }) => ticked && line.post?.position === "GK");
  return new Map(
    [...numbers].map(([row, number]) => {
      const { was, line } = row;
      const position = line.post?.position ?? was?.position ?? assumedPosition(number, hasKeeper);
      const blank = { id: newId(creation, `shirt ${number}`), teamId, notes: "", bundledId: null };
      const name = nameOf(row) || nameFor(number);
      const player: Player = inShirt({ ...(was ?? blank), number, name, position }, number);
      if (renames(row) && player.shirtName) delete player.shirtName;
      return [row, player];
    }),
  );
}

function listingOf(side: Side, players: Map<Row, Player>): Listing {
  const starters = [...players.keys()].filter((row) => side.statuses.get(row) === "starter");
  const byNumber = starters.every(({ number = 0 }, at) => number > (starters[at - 1]?.number ?? 0));
  return {
    named: new Map(
      [...players].map(([row, { id }]) => [
        id,
        { status: side.statuses.get(row), role: row.line.post?.role },
      ]),
    ),
    isWhole: side.isWhole,
    shape: side.shape,
    asReported: !byNumber && !starters.slice(1).some(({ line }) => line.post?.position),
  };
}

/** Whether who starts is taken from the sheet, until the analyst says. */
function isUsuallySet(side: Side, { into }: Paste, hasSaved: boolean): boolean {
  if (side.byHeadings) return side.size <= FULL_SIDE;
  // The team editor is also given whole squads, whose order says nothing.
  return (
    into === "lineup" || !!side.shape || side.statuses.size <= side.size + (hasSaved ? BENCH : 0)
  );
}

/** Ticking a line makes a new plan of the same text. */
const readOnce = lruMemoize(readSheet);

export function planSheet(tables: Tables, paste: Paste): Plan {
  const { teamId, into } = paste;
  const squad = playersOf(tables, teamId);
  const { lines, shape, isCut } = readOnce(paste.sheet);
  const titles = [
    paste.teamName,
    ...tables.teams.filter(({ id }) => isInMatch(tables, id)).map(({ name }) => name),
  ];
  const rows = rowsOf(lines, squad, paste.choices, titles);
  const { numbers, displaced } = numbering(rows, squad);
  const players = playersFrom(rows, numbers, paste);

  const savedLineup = findRow(tables.teams, teamId)?.savedLineup ?? [];
  const savedSize = savedLineup.filter(({ status }) => status === "starter").length;
  const isPlaying = into === "lineup" || (isInMatch(tables, teamId) && !hasBegun(tables));
  const size = !isPlaying && savedSize in SHAPES ? savedSize : selectPlayersASide(tables);
  const side = sideOf(rows, size, shape);
  const isLate = into === "lineup" && hasBegun(tables);
  const setsLineup =
    !!side && (paste.setsLineup ?? (!isLate && isUsuallySet(side, paste, savedSize > 0)));
  const plan: Plan = { rows, isCut, players, displaced, side, setsLineup, isLate };
  if (!side || !setsLineup) return plan;

  const changed = [...players.values(), ...displaced];
  const next = [...changed, ...squad.filter(({ id }) => !findRow(changed, id))];
  next.sort((a, b) => a.number - b.number);
  const lineUp = (choices: readonly LineupChoice[]): LineupChange => {
    const before = picking(squad, choices);
    const listing = listingOf(side, players);
    return { before, after: lineUpFrom(before, picking(next, choices), listing, isLate) };
  };
  const inMatch = isPlaying ? lineUp(tables.matchPlayers.map(choiceOf)) : undefined;
  const saved = into === "team" ? lineUp(savedLineup) : undefined;
  // A new player with no position has that of the place that he is given.
  const starters = startersOf((inMatch ?? saved)?.after ?? []);
  for (const [{ was, line }, player] of players) {
    const role = roleCodeOf(findRow(starters, player.id)?.role ?? "");
    if (role && !was && !line.post?.position) player.position = ROLES[role].line;
  }
  return { ...plan, inMatch, saved };
}
