import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { restartMatch, selectMatch } from "@/rules/match/match";
import { loadSample } from "@/rules/match/sample";
import { readSample } from "@/storage/bundled";
import type { Confirmation } from "./confirm";
import { confirmConsequences } from "./consequences";
import { closeSheet } from "./sheet";
import { perform, useTables } from "./tables";
import { dismissToast } from "./toast";

/** Nothing of a replaced match may come back, through an open step or a toast's Restore. */
export function forgetReplacedMatch(tables: Tables, before: Tables): void {
  if (selectMatch(tables)?.id === selectMatch(before)?.id) return;
  closeSheet();
  dismissToast();
}

/** Asked whenever there is a match to replace, however little it holds. */
export function replacingQuestion(): Confirmation & { always: boolean } {
  return {
    title: i18n.t("home.replaceTitle"),
    message: i18n.t("home.replaceMessage"),
    confirmLabel: i18n.t("home.replace"),
    always: selectMatch(useTables.getState()) !== undefined,
  };
}

async function replaceWith(rule: Rule): Promise<boolean> {
  return (await confirmConsequences(rule, replacingQuestion())) && perform(rule) !== null;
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
