import type { MatchEvent, Side, Tables } from "@/rules/core/model";
import { selectSquads } from "@/rules/match/squads";
import { KICKOFF, member } from "./matches";

type Tag = Partial<MatchEvent> & { side?: Side; number?: number };

/** These tables with exactly these events: unless said otherwise, shots at 00:00 with no team. */
export function tagged(tables: Tables, ...tags: Tag[]): Tables {
  const events = tags.map(({ side, number, ...fields }, at): MatchEvent => ({
    kind: "event",
    id: at + 1,
    matchId: tables.matches[0]!.id,
    period: 1,
    clockMs: 0,
    actionTypeId: "shot",
    adjective: null,
    teamId: side ? selectSquads(tables)![side].team.id : null,
    playerId: side && number ? member(tables, side, number).id : null,
    x: null,
    y: null,
    createdAt: KICKOFF,
    ...fields,
  }));
  return { ...tables, events };
}
