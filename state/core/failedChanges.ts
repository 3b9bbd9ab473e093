import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import { findRow, patchesOf, type Change, type Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import {
  concernsMatch,
  neededBy,
  rowsTouched,
  stillWanted,
  type Attempt,
} from "@/rules/safety/retry";
import { dismissToast, showToast, useToast, type Toast } from "./toast";

/** The changes that failed writes took back. What is missed live is gone, so they wait for Retry. */
export type FailedChanges = {
  /** Offers Retry for these and for those still held. Returns whether there was any to offer. */
  hold(attempts: readonly Attempt[]): boolean;
  /** Call when a change has been saved: offers the rest a last time, if no toast is in the way. */
  noteSaved(change: Change): void;
  /** Retries those that `rule` cannot do without. Returns whether there was any. */
  retryFor(rule: Rule): boolean;
};

const deletesMatch = ({ change }: Attempt): boolean => Boolean(change.matches?.remove?.length);

/** A tag with its answers is one change to the user, as are the keystrokes in one field. */
function describe(held: readonly Attempt[], tables: Tables, when: "failed" | "missing"): string {
  const subjects = held.flatMap(({ change }) => rowsTouched(change).slice(0, 1));
  const onlyTags = subjects.every(
    ({ collection, id }) => collection === "events" && !findRow(tables.events, Number(id)),
  );
  const count = new Set(subjects.map(({ id }) => id)).size;
  return i18n.t(`safety.${when}.${onlyTags ? "tags" : "changes"}`, { count });
}

export function createFailedChanges(
  shown: () => Tables,
  perform: (rule: Rule) => unknown,
): FailedChanges {
  let held: readonly Attempt[] = [];
  let offer: { toast: Toast; when: "failed" | "missing" } | undefined;

  const isOnOffer = (): boolean => offer?.toast === useToast.getState().toast;

  /** Drops what is no longer wanted, now that `changes` have been made. */
  function review(changes: readonly Change[], added: readonly Attempt[] = []): void {
    if (offer?.when === "missing" && !isOnOffer()) held = [];
    // The user agreed to delete the match as it was, not with what he has done in it since.
    if (changes.some(concernsMatch)) held = held.filter((attempt) => !deletesMatch(attempt));
    held = stillWanted([...held, ...added], shown()).wanted;
  }

  function retry(attempts: readonly Attempt[]): void {
    held = held.filter((attempt) => !attempts.includes(attempt));
    // One by one, so that one that is now refused holds up no other.
    for (const { rule } of attempts) perform(rule);
  }

  function show(when: "failed" | "missing"): void {
    const text = describe(held, shown(), when);
    const run = (): void => retry(stillWanted(held, shown()).wanted);
    offer = {
      when,
      toast: { text, isError: true, action: { label: i18n.t("safety.retry"), run } },
    };
    showToast(offer.toast);
  }

  function refreshOffer(): void {
    if (!offer || !isOnOffer()) return;
    if (held.length > 0) show(offer.when);
    else dismissToast();
  }

  return {
    hold(attempts) {
      review(
        attempts.map(({ change }) => change),
        attempts,
      );
      if (held.length === 0) return false;
      haptics.refused();
      show("failed");
      return true;
    },

    noteSaved(change) {
      const count = held.length;
      if (count === 0) return;
      review([change]);
      if (held.length < count) refreshOffer();
      // A small key has room to spare even on a full disk, so not every write shows that it is over.
      const failedKeys = held.flatMap((attempt) => patchesOf(attempt.change).map(([key]) => key));
      const worksAgain = patchesOf(change).some(
        ([key, { put }]) => put?.length && (key === "events" || failedKeys.includes(key)),
      );
      if (held.length > 0 && worksAgain && !useToast.getState().toast) show("missing");
    },

    retryFor(rule) {
      const harmless = held.filter((attempt) => !deletesMatch(attempt));
      const needed = harmless.length > 0 ? neededBy(rule, harmless, shown()) : [];
      if (needed.length === 0) return false;
      retry(needed);
      refreshOffer();
      return true;
    },
  };
}
