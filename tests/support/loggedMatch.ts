import type { MatchEvent, Period, Side, Tables } from "@/rules/core/model";
import { parseClock } from "@/rules/core/time";
import { emptyMatch, KICKOFF, member } from "./matches";

/**
 * A short match with every kind of entry, made out of order. In match order: Mbappé's shot 05:00,
 * an unfinished tackle 10:00, Kanté's yellow 20:00, a note 30:00, Modrić's pass 46:30; then
 * Croatia's cross 00:10, Nzonzi for Kanté 09:00, Nzonzi's pass 15:00, Tolisso for Nzonzi 30:00.
 */
export function loggedMatch(): Tables {
  const tables = emptyMatch();
  const stamp = (id: number, period: Period, time: string) => ({
    id,
    matchId: tables.matches[0]!.id,
    period,
    clockMs: parseClock(time),
  });
  const credit = (side: Side, number: number) => {
    const { id, teamId } = member(tables, side, number);
    return { teamId, playerId: id };
  };
  const swap = (leaving: number, entering: number) => ({
    kind: "substitution" as const,
    teamId: credit("home", leaving).teamId,
    outPlayerId: credit("home", leaving).playerId,
    inPlayerId: credit("home", entering).playerId,
  });
  const bare = { adjective: null, teamId: null, playerId: null, x: null, y: null };
  const event = (at: ReturnType<typeof stamp>, action: string, rest?: Partial<MatchEvent>) => ({
    kind: "event" as const,
    ...at,
    ...bare,
    actionTypeId: action,
    createdAt: KICKOFF,
    ...rest,
  });
  const { playerId: kante } = credit("home", 13);
  return {
    ...tables,
    events: [
      event(stamp(1, 2, "00:10"), "cross", { teamId: credit("away", 10).teamId }),
      event(stamp(2, 1, "46:30"), "pass", credit("away", 10)),
      event(stamp(3, 1, "05:00"), "shot", {
        ...credit("home", 10),
        clockMs: 300_456,
        adjective: "goal",
        x: 0.9,
        y: 0.4,
      }),
      event(stamp(4, 1, "10:00"), "tackle"),
      event(stamp(5, 2, "15:00"), "pass", credit("home", 15)),
    ],
    bookings: [
      {
        kind: "booking",
        ...stamp(6, 1, "20:00"),
        playerId: kante,
        card: "yellow",
        automatic: false,
      },
    ],
    notes: [{ kind: "note", ...stamp(7, 1, "30:00"), text: "Croatia press high" }],
    substitutions: [
      { ...stamp(8, 2, "09:00"), ...swap(13, 15) },
      { ...stamp(9, 2, "30:00"), ...swap(15, 12) },
    ],
  };
}

/** First-half substitutions of the home team, each as its minute, who leaves and who enters. */
export function rollingMatch(
  ...changes: [minute: number, leaves: number, enters: number][]
): Tables {
  const tables = emptyMatch();
  const substitutions = changes.map(([minute, leaves, enters], at) => ({
    kind: "substitution" as const,
    id: 100 + at,
    matchId: tables.matches[0]!.id,
    period: 1 as const,
    clockMs: minute * 60_000,
    teamId: member(tables, "home", leaves).teamId,
    outPlayerId: member(tables, "home", leaves).id,
    inPlayerId: member(tables, "home", enters).id,
  }));
  return { ...tables, substitutions };
}
