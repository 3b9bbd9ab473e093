import { z } from "zod";
import { formatClock, parseClock, SECOND } from "@/rules/clock/time";
import type { MessageKey } from "@/rules/core/messages";
import { PERIODS, type ActionType, type Entry } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { offeredAdjectives } from "@/rules/library/library";
import type { Member, Squads } from "@/rules/match/squads";
import { teamOf } from "@/rules/stats/log";
import { collectionOf, ENTRY_COLLECTIONS, isEvent, playersIn } from "./entries";
import { cleanNote } from "./recording";

/** What the editor starts from: the entry being edited, or the stamp of one that was missed. */
export type Origin = Pick<Entry, "id" | "matchId" | "period" | "clockMs"> & { createdAt: number };

const choice = z.string().nullable();
const fields = z.object({
  kind: z.enum(ENTRY_COLLECTIONS),
  period: z.literal(PERIODS),
  time: z.string(),
  actionTypeId: choice,
  adjective: choice,
  teamId: choice,
  /** Who is credited, is booked, or leaves the pitch. */
  playerId: choice,
  inPlayerId: choice,
  x: z.number().nullable(),
  y: z.number().nullable(),
  card: z.enum(["yellow", "red"]),
  text: z.string(),
});

/** An entry as it stands in the editor. It has the fields of every kind, and may be incomplete. */
export type Draft = z.infer<typeof fields>;

export function entryDraftOf(origin: Origin, entry: Entry | undefined, squads: Squads): Draft {
  const event = entry && isEvent(entry) ? entry : undefined;
  const [playerId = null, inPlayerId = null] = entry ? playersIn(entry) : [];
  return {
    kind: entry ? collectionOf(entry) : "events",
    period: origin.period,
    time: formatClock(origin.clockMs),
    actionTypeId: event?.actionTypeId ?? null,
    adjective: event?.adjective ?? null,
    teamId: entry ? teamOf(entry, squads) : null,
    playerId,
    inPlayerId,
    x: event?.x ?? null,
    y: event?.y ?? null,
    card: entry?.kind === "booking" ? entry.card : "yellow",
    text: entry?.kind === "note" ? entry.text : "",
  };
}

/** The field shows whole seconds, so an unchanged time keeps the milliseconds that order it. */
export function readTime(typed: string, originalMs: number): number {
  if (typed === formatClock(originalMs)) return originalMs;
  const clockMs = parseClock(typed);
  return clockMs === originalMs - (originalMs % SECOND) ? originalMs : clockMs;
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

/** Turns a draft into the entry to save. `explain` words the error of each field that is wrong. */
export function draftSchema(
  { createdAt, ...origin }: Origin,
  explain: (refusal: Refusal) => string,
): z.ZodType<Entry, Draft> {
  function checked<Typed, Clean>(read: (typed: Typed) => Clean) {
    return (typed: Typed, context: z.RefinementCtx): Clean => {
      const clean = outcomeOf(() => read(typed));
      if (!(clean instanceof Refusal)) return clean;
      context.addIssue({ code: "custom", message: explain(clean) });
      return z.NEVER;
    };
  }
  const chosen = (missing: MessageKey) =>
    choice.transform(
      checked((id: string | null) => {
        if (id === null) throw new Refusal(missing);
        return id;
      }),
    );
  const timed = fields.extend({
    time: z.string().transform(checked((typed: string) => readTime(typed, origin.clockMs))),
  });
  return z
    .discriminatedUnion("kind", [
      timed.extend({ kind: z.literal("events"), actionTypeId: chosen("log.needsAction") }),
      timed.extend({ kind: z.literal("bookings"), playerId: chosen("log.needsPlayer") }),
      timed.extend({ kind: z.literal("notes"), text: z.string().transform(checked(cleanNote)) }),
      timed.extend({
        kind: z.literal("substitutions"),
        teamId: chosen("log.needsPlayer"),
        playerId: chosen("log.needsPlayer"),
        inPlayerId: chosen("log.needsPlayer"),
      }),
    ])
    .transform((draft): Entry => {
      const { id, matchId } = origin;
      const stamp = { id, matchId, period: draft.period, clockMs: draft.time };
      switch (draft.kind) {
        case "events": {
          const { actionTypeId, adjective, teamId, playerId, x, y } = draft;
          return {
            kind: "event",
            ...stamp,
            actionTypeId,
            adjective,
            teamId,
            playerId,
            x,
            y,
            createdAt,
          };
        }
        case "substitutions": {
          const { teamId, playerId: outPlayerId, inPlayerId } = draft;
          return { kind: "substitution", ...stamp, teamId, outPlayerId, inPlayerId };
        }
        case "bookings":
          return {
            kind: "booking",
            ...stamp,
            playerId: draft.playerId,
            card: draft.card,
            automatic: false,
          };
        case "notes":
          return { kind: "note", ...stamp, text: draft.text };
      }
    });
}
