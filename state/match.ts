import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { restartMatch, selectMatch } from "@/rules/match/match";
import { loadSample } from "@/rules/match/sample";
import { readSample } from "@/storage/bundled";
import { confirm } from "./confirm";
import { closeSheet } from "./sheet";
import { perform, useTables } from "./tables";
import { dismissToast } from "./toast";

/** Nothing of a replaced match may come back, through an open step or a toast's Restore. */
export function forgetReplacedMatch(tables: Tables, before: Tables): void {
  if (selectMatch(tables)?.id === selectMatch(before)?.id) return;
  closeSheet();
  dismissToast();
}

/** Resolves to whether the current match, if there is one, may be deleted. */
export async function confirmReplacingMatch(): Promise<boolean> {
  const tables = useTables.getState();
  if (!selectMatch(tables)) return true;
  return confirm({
    title: i18n.t("home.replaceTitle"),
    message: i18n.t("home.replaceMessage", { count: tables.events.length }),
    confirmLabel: i18n.t("home.replace"),
  });
}

async function replaceWith(rule: Rule): Promise<boolean> {
  return (await confirmReplacingMatch()) && perform(rule) !== null;
}

export function isSampleReadable(): boolean {
  return readSample() !== null;
}

export function openSample(): Promise<boolean> {
  const creation = newCreation();
  return replaceWith((tables) => loadSample(tables, required(readSample()), creation));
}

export function tagSampleAgain(): Promise<boolean> {
  const creation = newCreation();
  return replaceWith((tables) => restartMatch(tables, creation));
}
