import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { required } from "@/rules/core/refusal";
import { restartMatch } from "@/rules/match/match";
import { loadSample } from "@/rules/match/sample";
import type { Confirmation } from "@/state/core/confirm";
import { confirmConsequences } from "@/state/core/consequences";
import { perform, useTables } from "@/state/core/tables";
import { readSample } from "@/storage/bundled";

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
