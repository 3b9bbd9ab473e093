import { z } from "zod";
import { readTypedTime } from "@/rules/clock/typedTime";
import type { MessageKey } from "@/rules/core/messages";
import type { Entry } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { compareTimes, type MatchFormat, type MatchTime } from "@/rules/core/time";
import { cleanNote } from "@/rules/match/recording";
import { draftFields, readTime, type Draft, type Origin } from "./entryDraft";

/** The entry to save and, for a missed substitution, when its two players changed back. */
export type Edit = { entry: Entry; returnAt?: MatchTime };

function cleanLine(typed: string): string | undefined {
  return typed.trim() === "" ? undefined : cleanNote(typed);
}

/**
 * Turns a draft into the entry to save, which keeps whatever of `origin` the editor does not show.
 * `explain` words the error of each field that is wrong.
 */
export function draftSchema(
  origin: Origin,
  format: MatchFormat,
  explain: (refusal: Refusal) => string,
): z.ZodType<Edit, Draft> {
  return draftFields.transform((draft, context): Edit => {
    function checked<Clean>(field: keyof Draft, read: () => Clean): Clean {
      const clean = outcomeOf(read);
      if (!(clean instanceof Refusal)) return clean;
      context.addIssue({ code: "custom", path: [field], message: explain(clean) });
      return z.NEVER;
    }
    function chosen(field: "actionTypeId" | "teamId" | "playerId" | "inPlayerId"): string {
      const missing: MessageKey = field === "actionTypeId" ? "log.needsAction" : "log.needsPlayer";
      return checked(field, () => {
        if (draft[field] === null) throw new Refusal(missing);
        return draft[field];
      });
    }

    function readReturn(off: MatchTime): MatchTime {
      const { returnPeriod: period, returnTime } = draft;
      const back = { period, clockMs: readTypedTime(returnTime, period, format) };
      if (compareTimes(back, off) <= 0) throw new Refusal("log.returnTooEarly");
      return back;
    }

    const { kind, period, adjective, teamId, playerId, x, y } = draft;
    const clockMs = checked("time", () => readTime(draft, origin.clockMs, format));
    const retimed = period !== origin.period || clockMs !== origin.clockMs;
    const kept = {
      ...origin,
      period,
      clockMs,
      ...(retimed && { timedBy: "hand" as const }),
      starred: draft.starred || undefined,
      caption: checked("caption", () => cleanLine(draft.caption)),
    };
    switch (kind) {
      case "event": {
        const [actionTypeId, createdAt] = [chosen("actionTypeId"), origin.createdAt ?? 0];
        const tag = { actionTypeId, adjective, teamId, playerId, x, y };
        const isSettled = x !== null && { awaitsPlace: undefined };
        return { entry: { ...kept, kind, ...tag, createdAt, ...isSettled } };
      }
      case "substitution": {
        const [outPlayerId, inPlayerId] = [chosen("playerId"), chosen("inPlayerId")];
        const entry = { ...kept, kind, teamId: chosen("teamId"), outPlayerId, inPlayerId };
        return draft.returns
          ? { entry, returnAt: checked("returnTime", () => readReturn(entry)) }
          : { entry };
      }
      case "booking": {
        const { card } = draft;
        return { entry: { ...kept, kind, playerId: chosen("playerId"), card, automatic: false } };
      }
      case "note": {
        const text = checked("text", () =>
          draft.starred ? (cleanLine(draft.text) ?? "") : cleanNote(draft.text),
        );
        return { entry: { ...kept, kind, playerId: playerId ?? undefined, text } };
      }
    }
  });
}
