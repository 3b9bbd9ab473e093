import { findEntry } from "@/rules/core/entries";
import { type Entry, type Period, type Tables } from "@/rules/core/model";
import { compareMoments, compareTimes, type MatchTime, type Range } from "@/rules/core/time";
import type { Span } from "@/rules/log/span";
import { playedPeriods } from "@/rules/match/played";
import { selectScored } from "./goals";

/** What the span's menu holds. `after` is an entry's id; a range comes with a number to Pitch. */
export type SpanChoice = "match" | "last" | Period | { after: number } | Range;

/** The goals, substitutions and cards, in match order: the moments that may turn a match. */
export function turnsOf(tables: Tables): Entry[] {
  return [...selectScored(tables), ...tables.substitutions, ...tables.bookings].sort(
    compareMoments,
  );
}

export function turnOf(tables: Tables, choice: SpanChoice): Entry | undefined {
  return typeof choice === "object" && "after" in choice
    ? findEntry(tables, choice.after)
    : undefined;
}

export function spanAfter({ period, clockMs }: MatchTime, now: MatchTime): Span {
  return { kind: "after", at: { period, clockMs }, now };
}

/** `null` is the whole match, which also stands in for a period or an entry that has gone. */
export function spanOf(tables: Tables, choice: SpanChoice, now: MatchTime): Span | null {
  if (choice === "match") return null;
  if (choice === "last") return { kind: "last", now };
  if (typeof choice === "number") {
    return playedPeriods(tables).includes(choice) ? { kind: "period", period: choice } : null;
  }
  if ("from" in choice) return { kind: "range", ...choice };
  const turn = turnOf(tables, choice);
  return turn ? spanAfter(turn, now) : null;
}

/** The choice that gives a span. */
export function choiceOf(tables: Tables, span: Span | null | undefined): SpanChoice {
  if (!span) return "match";
  if (span.kind === "period") return span.period;
  if (span.kind === "last") return "last";
  if (span.kind === "range") return { from: span.from, to: span.to };
  const turn = turnsOf(tables).find((each) => compareTimes(each, span.at) === 0);
  return turn ? { after: turn.id } : "match";
}
