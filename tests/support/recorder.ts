import { applyChange, type Change } from "@/rules/core/change";
import { lastEntryId } from "@/rules/core/entries";
import type { Entry, Period, Side } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { putEntries, removedBy, removeEntry } from "@/rules/match/recording";
import { emptyMatch, member } from "./matches";

export const kickoff = emptyMatch();
export const matchId = kickoff.matches[0]!.id;
export const shirt = (side: Side, number: number) => member(kickoff, side, number);

/** The app's side of a run: the tables, changed only through the rules under test. */
export class Recorder {
  tables = kickoff;
  private issued = 0;
  nextId = () => (this.issued = Math.max(this.issued, lastEntryId(this.tables)) + 1);

  private attempt(rule: () => Change) {
    const change = outcomeOf(rule);
    if (!(change instanceof Refusal)) this.tables = applyChange(this.tables, change);
    return change;
  }

  put(...entries: Entry[]) {
    const change = this.attempt(() => putEntries(this.tables, entries));
    return change instanceof Refusal ? change.key : null;
  }

  /** What was taken away, or `null` if the undo was refused. */
  undo(entry: Entry) {
    const before = this.tables;
    this.issued = Math.max(this.issued, lastEntryId(before));
    const change = this.attempt(() => removeEntry(before, entry));
    return change instanceof Refusal ? null : removedBy(before, change);
  }

  entries(): Entry[] {
    const { events, substitutions, bookings, notes } = this.tables;
    return [...events, ...substitutions, ...bookings, ...notes].sort((a, b) => a.id - b.id);
  }

  stamp(clockMs: number, period: Period = 1) {
    return { id: this.nextId(), matchId, period, clockMs };
  }

  card(clockMs: number, playerId: string, card: "yellow" | "red" = "yellow") {
    return { kind: "booking" as const, ...this.stamp(clockMs), playerId, card, automatic: false };
  }

  substitution(clockMs: number, out: number, entering: number) {
    const { id: outPlayerId, teamId } = shirt("home", out);
    return {
      kind: "substitution" as const,
      ...this.stamp(clockMs),
      teamId,
      outPlayerId,
      inPlayerId: shirt("home", entering).id,
    };
  }
}
