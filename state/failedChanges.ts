import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { selectMatch } from "@/rules/match/match";
import { putEntries } from "@/rules/tagging/recording";
import { showToast, useToast } from "./toast";

/** The tags that failed writes took back. An event missed live is gone, so they wait for Retry. */
export type TakenBack = {
  add(events: readonly MatchEvent[], tables: Tables): void;
  /** Call when an event has been saved: offers the tags a last time, if no toast is in the way. */
  remind(tables: Tables): void;
};

export function createTakenBack(perform: (rule: Rule) => unknown): TakenBack {
  let held: readonly MatchEvent[] = [];

  function offer(message: "safety.takenBack" | "safety.savingAgain", tables: Tables): void {
    const events = (held = held.filter(({ matchId }) => matchId === selectMatch(tables)?.id));
    if (events.length === 0) return;
    const run = (): void => {
      held = [];
      // One by one, so that a tag whose action has since been deleted holds up no other.
      for (const event of events) {
        perform((now) => putEntries(now, [event]));
      }
    };
    const text = i18n.t(message, { count: events.length });
    showToast({ text, isError: true, action: { label: i18n.t("safety.retry"), run } });
  }

  return {
    add(events, tables) {
      held = [...held, ...events];
      haptics.refused();
      offer("safety.takenBack", tables);
    },
    remind(tables) {
      if (held.length === 0 || useToast.getState().toast) return;
      offer("safety.savingAgain", tables);
      held = [];
    },
  };
}
