import { createSelector } from "reselect";
import { SECOND } from "@/rules/clock/time";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { isEvent } from "@/rules/tagging/entries";
import { selectEntries } from "./entries";
import { subjectTest } from "./subject";

const LONGEST_PASS_MS = 6 * SECOND;

/** For each successful pass that has a link, by its id: the event of the player who received it. */
export const selectReceptions: (tables: Tables) => ReadonlyMap<number, MatchEvent> = createSelector(
  [selectEntries, (tables: Tables) => tables.actionTypes],
  (entries, actions) => {
    const isCompleted = subjectTest({ figure: "passes", outcome: "success" }, actions);
    const receptions = new Map<number, MatchEvent>();
    const latest = new Map<string, MatchEvent>();
    for (const next of entries) {
      if (!isEvent(next) || next.teamId === null) continue;
      const pass = latest.get(next.teamId);
      latest.set(next.teamId, next);
      const isLinked =
        pass?.playerId &&
        next.playerId &&
        next.playerId !== pass.playerId &&
        next.period === pass.period &&
        next.clockMs - pass.clockMs <= LONGEST_PASS_MS &&
        isCompleted(pass);
      if (isLinked) receptions.set(pass.id, next);
    }
    return receptions;
  },
);
