import { RECEPTION } from "@/rules/library/presets";
import { after, emptyMatch, KICKOFF, member } from "./support/matches";

/** A match whose only events are three receptions: a pass, a loss, and one still to be read. */
export function withReceptions() {
  const tables = emptyMatch();
  const shirts = [
    ["home", 6],
    ["home", 10],
    ["away", 10],
  ] as const;
  const put = shirts.map(([side, number], at) => {
    const { id: playerId, teamId } = member(tables, side, number);
    const who = { matchId: tables.matches[0]!.id, teamId, playerId };
    const when = { period: 1, clockMs: 3000 * (at + 1), createdAt: KICKOFF } as const;
    const what = {
      kind: "event",
      actionTypeId: RECEPTION,
      adjective: null,
      x: null,
      y: null,
    } as const;
    return { id: at + 1, ...who, ...when, ...what };
  });
  return after(tables, () => ({ events: { put } }));
}
