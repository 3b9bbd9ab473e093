import { mergeChanges, type Change } from "@/rules/core/change";
import type { Player, Side, Tables } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { required } from "@/rules/core/refusal";
import { isGoal, lineupAt, type Lineup, type Slot } from "@/rules/match/lineup";
import { matchPlayerOf, selectPlayersASide } from "@/rules/match/lineupEdits";
import { selectSquads, type Member, type Squad } from "@/rules/match/squads";
import { putPlayer } from "@/rules/teams/players";

/** A team's half of the picker has a column for each line, from its own goal forwards. */
export const HALF = { cols: 3, rows: 5 };

/** Row 0 is the team's left. `slot` is left out for a team that is listed, not drawn in formation. */
export type Shirt = { col: number; row: number; member: Member | null; slot?: Slot };
/** `unshown` is how many are left to the team's tab. */
export type Half = { rows: number; shirts: Shirt[]; unshown: number };

const DEPTHS = [0.22, 0.53, 0.84];
const CELLS = DEPTHS.flatMap((x, col) =>
  Array.from({ length: HALF.rows }, (_, row) => ({
    col,
    row,
    place: { x, y: (row + 0.5) / HALF.rows },
  })),
);
const GOAL_CELL = Math.floor(HALF.rows / 2);
/** Standing in the wrong line misleads more than standing a row too wide. */
const LINE_WEIGHT = 2;

function misfit(place: Point | undefined, at: number): number {
  const cell = CELLS[at];
  if (!place || !cell) return 0;
  const outOfGoal = isGoal({ place }) && at !== GOAL_CELL ? 10 : 0;
  return outOfGoal + LINE_WEIGHT * (place.x - cell.place.x) ** 2 + (place.y - cell.place.y) ** 2;
}

/** The slot in each cell. The best fits go first, and then shirts swap for as long as that helps. */
function fit(slots: readonly Slot[]): (Slot | undefined)[] {
  // By place alone, so that two who swap places swap cells, and nobody else moves.
  const sorted = [...slots].sort((a, b) => a.place.x - b.place.x || a.place.y - b.place.y);
  const cells = CELLS.map((): Slot | undefined => undefined);
  const pairs = sorted.flatMap((slot) =>
    CELLS.map((_, at) => ({ slot, at, cost: misfit(slot.place, at) })),
  );
  for (const { slot, at } of pairs.sort((a, b) => a.cost - b.cost)) {
    if (!cells[at] && !cells.includes(slot)) cells[at] = slot;
  }
  for (;;) {
    let best = { gain: 1e-9, a: 0, b: 0 };
    for (const [a, one] of cells.entries()) {
      for (const [b, other] of cells.slice(0, a).entries()) {
        const [p, q] = [one?.place, other?.place];
        const gain = misfit(p, a) + misfit(q, b) - misfit(p, b) - misfit(q, a);
        if (gain > best.gain) best = { gain, a, b };
      }
    }
    if (best.a === best.b) return cells;
    [cells[best.a], cells[best.b]] = [cells[best.b], cells[best.a]];
  }
}

function listed(members: readonly (Member | null)[], rows: number): Half {
  const room = rows * HALF.cols;
  const shown = members.length > room ? members.slice(0, room - 1) : members;
  const shirts = shown.map((member, at) => ({
    col: at % HALF.cols,
    row: Math.floor(at / HALF.cols),
    member,
  }));
  return { rows, shirts, unshown: members.length - shown.length };
}

/**
 * A team's shirts in formation. With no starters its squad is listed in up to `mostRows` rows, in
 * the order of `players`, so that one who is added later moves nobody.
 */
export function halfOf(
  squad: Squad,
  lineup: Lineup,
  players: readonly Player[],
  mostRows: number,
): Half {
  const slots = lineup.slots.filter(({ side }) => side === squad.side);
  if (slots.length > CELLS.length)
    return listed(
      slots.map(({ member }) => member),
      mostRows,
    );
  if (slots.length === 0) {
    const members = new Map(squad.members.map((member) => [member.id, member]));
    const inOrder = players.flatMap(({ id }) => members.get(id) ?? []);
    return listed(
      inOrder.map((member) => (lineup.sentOff.has(member.id) ? null : member)),
      mostRows,
    );
  }
  const fitted = fit(slots);
  const shirts = CELLS.flatMap(({ col, row }, at) => {
    const slot = fitted[at];
    return slot ? [{ col, row, member: slot.member, slot }] : [];
  });
  return { rows: HALF.rows, shirts, unshown: 0 };
}

export type NewShirt = Pick<Player, "id" | "number" | "name"> & { side: Side; comesOn: boolean };

/**
 * Adds a player whom the squad lacked. In a lineup that is short of starters he takes a free place,
 * and nobody else moves; otherwise, or if he `comesOn`, he is a reserve.
 */
export function addShirt(tables: Tables, { side, comesOn, ...shirt }: NewShirt): Change {
  const teamId = required(selectSquads(tables))[side].team.id;
  const added = putPlayer(tables, { ...shirt, teamId, position: "MF", notes: "" });
  const row = matchPlayerOf({ ...tables, players: added.players?.put ?? [] }, shirt.id);
  const slots = lineupAt(tables).slots.filter((slot) => slot.side === side);
  const fitted = fit(slots);
  const free = CELLS.findLast((_, at) => !fitted[at]);
  if (comesOn || !free || slots.length === 0 || slots.length >= selectPlayersASide(tables)) {
    return mergeChanges(added, { matchPlayers: { put: [{ ...row, status: "reserve" }] } });
  }
  const pinned = slots.map(({ starterId, place }) => ({
    ...matchPlayerOf(tables, starterId),
    place,
  }));
  return mergeChanges(added, {
    matchPlayers: { put: [...pinned, { ...row, status: "starter", place: free.place }] },
  });
}
