import { z } from "zod";
import { NO_TIME, readTypedTime, typedTime, typedTimeOf } from "@/rules/clock/typedTime";
import { isEvent, playersIn } from "@/rules/core/entries";
import {
  PERIODS,
  type ActionType,
  type Entry,
  type HalfEntry,
  type MatchEvent,
  type Tables,
} from "@/rules/core/model";
import { formatClock, SECOND, type MatchFormat, type MatchTime } from "@/rules/core/time";
import { UNBOUND } from "@/rules/library/cellEdits";
import { offeredAdjectives } from "@/rules/library/library";
import { teamOf } from "@/rules/match/owner";
import { findMember, type Member, type Squads } from "@/rules/match/squads";
import { attribute } from "@/rules/tagging/attribution";

export const ENTRY_KINDS = ["event", "substitution", "booking", "note"] as const;

/** What the editor starts from: the entry being edited, or the stamp of one that was missed. */
export type Origin =
  Entry | Pick<MatchEvent, "id" | "matchId" | "period" | "clockMs" | "createdAt" | "timedBy">;

const choice = z.string().nullable();
export const draftFields = z.object({
  kind: z.enum(ENTRY_KINDS),
  period: z.literal(PERIODS),
  time: typedTime,
  actionTypeId: choice,
  adjective: choice,
  teamId: choice,
  /** Who is credited, is booked, is noted, or leaves the pitch. */
  playerId: choice,
  inPlayerId: choice,
  x: z.number().nullable(),
  y: z.number().nullable(),
  card: z.enum(["yellow", "red"]),
  text: z.string(),
  starred: z.boolean(),
  caption: z.string(),
  /** Whether the two players of a missed substitution changed back later. */
  returns: z.boolean(),
  returnPeriod: z.literal(PERIODS),
  returnTime: typedTime,
});

/** An entry as it stands in the editor. It has the fields of every kind, and may be incomplete. */
export type Draft = z.infer<typeof draftFields>;

/** `half` is what was entered so far of a substitution or booking that is being finished. */
export function entryDraftOf(origin: Origin, squads: Squads, half?: HalfEntry): Draft {
  const entry = "kind" in origin ? origin : undefined;
  const event = entry && isEvent(entry) ? entry : undefined;
  const [playerId = null, inPlayerId = null] = entry ? playersIn(entry) : [half?.playerId];
  return {
    kind: (entry ?? half)?.kind ?? "event",
    period: origin.period,
    time: typedTimeOf(origin.clockMs),
    actionTypeId: event?.actionTypeId ?? null,
    adjective: event?.adjective ?? null,
    teamId: entry ? teamOf(entry, squads) : (findMember(squads, playerId)?.teamId ?? null),
    playerId,
    inPlayerId,
    x: event?.x ?? null,
    y: event?.y ?? null,
    card: entry?.kind === "booking" ? entry.card : "yellow",
    text: entry?.kind === "note" ? entry.text : "",
    starred: entry?.starred ?? false,
    caption: entry?.caption ?? "",
    returns: false,
    returnPeriod: origin.period,
    returnTime: NO_TIME,
  };
}

/** Fields that make sense only together. */
const GROUPS: readonly (readonly (keyof Draft)[])[] = [
  ["period", "x", "y"],
  ["time"],
  ["actionTypeId", "adjective"],
  ["teamId", "playerId", "inPlayerId"],
  ["card"],
  ["text"],
  ["starred"],
  ["caption"],
];

/** The parts of `draft` that the analyst has changed from `initial`. */
export function editsIn(draft: Draft, initial: Draft): Partial<Draft> {
  const differs = (name: keyof Draft): boolean =>
    JSON.stringify(draft[name]) !== JSON.stringify(initial[name]);
  const edited = GROUPS.filter((group) => group.some(differs)).flat();
  return Object.fromEntries(edited.map((name) => [name, draft[name]]));
}

/** The field shows whole seconds, so an unchanged time keeps the milliseconds that order it. */
export function readTime(
  { time, period }: Pick<Draft, "time" | "period">,
  originalMs: number,
  format: MatchFormat,
): number {
  if (time.reading === "period" && time.text === formatClock(originalMs)) return originalMs;
  const clockMs = readTypedTime(time, period, format);
  return clockMs === originalMs - (originalMs % SECOND) ? originalMs : clockMs;
}

/** A missed note is about the default player of its time, unless a player was chosen already. */
export function withKind(
  draft: Draft,
  kind: Draft["kind"],
  tables: Tables,
  time: MatchTime,
): Partial<Draft> {
  const credit = kind === "note" && !draft.playerId ? attribute(tables, UNBOUND, time) : null;
  return credit?.playerId ? { kind, ...credit } : { kind };
}

/** The adjective stays if the new action offers it too. */
export function withAction(draft: Draft, action: ActionType): Partial<Draft> {
  const kept =
    action.id === draft.actionTypeId ||
    offeredAdjectives(action).some(({ key }) => key === draft.adjective);
  return { actionTypeId: action.id, adjective: kept ? draft.adjective : null };
}

/** Players do not follow an entry to another team. */
export function withTeam(draft: Draft, teamId: string | null): Partial<Draft> {
  return teamId === draft.teamId ? {} : { teamId, playerId: null, inPlayerId: null };
}

export function withPlayer(draft: Draft, member: Member): Partial<Draft> {
  return { ...withTeam(draft, member.teamId), playerId: member.id };
}
