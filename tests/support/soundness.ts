import { ENTRY_COLLECTIONS, playersIn } from "@/rules/core/entries";
import type { Entry, Side, Tables } from "@/rules/core/model";
import { lineupAt } from "@/rules/match/lineup";
import { dangling } from "./wholePhone";

const repeated = (values: unknown[]) => values.filter((one, at) => values.indexOf(one) !== at);

/** Describes all that no run of the app should ever leave in its store. */
export function faultsIn(tables: Tables): string[] {
  const { matches, players, events, substitutions, bookings, grids, gridCells } = tables;
  const entries = ENTRY_COLLECTIONS.flatMap((name): readonly Entry[] => tables[name]);
  const sides = matches.flatMap((match) => [match.homeTeamId, match.awayTeamId]);
  const teamOf = (playerId: string) => players.find(({ id }) => id === playerId)?.teamId ?? "";
  const cards = (playerId: string, automatic: boolean, card: string) =>
    bookings.filter(
      (one) => one.playerId === playerId && one.automatic === automatic && one.card === card,
    ).length;

  const found: Record<string, unknown[]> = {
    // A button outlives its team or player, and Follow its action: both then ask for another.
    dangling: dangling({
      ...tables,
      gridCells: gridCells.map((cell) => ({ ...cell, boundPlayerId: null, boundTeamId: null })),
      settings: tables.settings.map((settings) => ({ ...settings, followed: undefined })),
    }),
    "a second match": matches.slice(1),
    "a second draft": tables.noteDrafts.slice(1),
    "an id used twice": repeated(entries.map(({ id }) => id)),
    "a shirt worn twice": repeated(players.map(({ teamId, number }) => `${teamId} ${number}`)),
    "a player of neither side": entries
      .flatMap(playersIn)
      .filter((id) => !sides.includes(teamOf(id))),
    "a player of the other side": events.filter(
      ({ playerId, teamId }) => playerId && teamOf(playerId) !== teamId,
    ),
    "half a place": events.filter(({ x, y }) => (x === null) !== (y === null)),
    "an impossible substitution": substitutions.filter(
      (swap) => !lineupAt(tables).substitutions.some(({ id }) => id === swap.id),
    ),
    "cards that do not add up": bookings.filter(
      ({ playerId }) =>
        cards(playerId, true, "red") !== Math.max(0, cards(playerId, false, "yellow") - 1) ||
        cards(playerId, true, "red") + cards(playerId, false, "red") > 1,
    ),
    "a clock at odds with its status": matches.filter(
      ({ status, runningSince }) => (status === "live") !== (runningSince !== null),
    ),
    "a button outside its grid": gridCells.filter(({ gridId, row, col }) =>
      grids.some((grid) => grid.id === gridId && (row > grid.rows || col > grid.cols)),
    ),
    "no grid": grids.length === 0 ? [true] : [],
  };
  return Object.entries(found).flatMap(([what, cases]) =>
    cases.map((one) => `${what}: ${JSON.stringify(one)}`),
  );
}

/** Each side's goals and events, counted with none of the app's own code. */
export function countsIn({ matches: [match], events, actionTypes }: Tables) {
  const none = (): Record<Side, number> => ({ home: 0, away: 0 });
  const [goals, totals] = [none(), none()];
  for (const { teamId, actionTypeId, adjective } of events) {
    if (teamId === null) continue;
    const [own, other] =
      teamId === match!.homeTeamId ? (["home", "away"] as const) : (["away", "home"] as const);
    const action = actionTypes.find(({ id }) => id === actionTypeId)!;
    const goal = action.adjectives.find(({ key }) => key === adjective)?.goal ?? action.goal;
    totals[own] += 1;
    if (goal) goals[goal === "for" ? own : other] += 1;
  }
  return { goals, totals };
}
