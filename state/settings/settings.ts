import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Locale } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { wipe } from "@/rules/settings/reset";
import { submitConfirmed } from "@/state/core/consequences";
import { perform, useTables } from "@/state/core/tables";
import { showRefusal, showToast } from "@/state/core/toast";

/** `null` follows the device. */
export function setLanguage(locale: Locale | null): void {
  perform((tables) => changeSettings(tables, { locale }));
}

/** Asks first, naming what will go. */
export async function resetApp(withTeams: boolean): Promise<void> {
  const reset: Rule = (tables) => wipe(tables, withTeams);
  const hasMatch = selectMatch(useTables.getState()) !== undefined;
  const match = i18n.t(hasMatch ? "settings.resetMatch" : "settings.resetNoMatch");
  const outcome = await submitConfirmed(reset, {
    title: i18n.t("settings.resetTitle"),
    message: withTeams ? match : `${match} ${i18n.t("settings.resetKeepsTeams")}`,
    confirmLabel: i18n.t("settings.resetConfirm"),
    always: true,
  });
  if (outcome === null) showToast({ text: i18n.t("settings.resetDone") });
  else if (outcome !== "declined") showRefusal(outcome);
}
