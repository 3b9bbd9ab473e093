import { i18n } from "@/i18n";
import type { Locale } from "@/rules/core/model";
import { wipe } from "@/rules/core/reset";
import { changeSettings } from "@/rules/core/settings";
import { selectMatch } from "@/rules/match/match";
import { confirm } from "./confirm";
import { perform, submit, useTables } from "./tables";
import { showToast } from "./toast";

/** `null` follows the device. */
export function setLanguage(locale: Locale | null): void {
  perform((tables) => changeSettings(tables, { locale }));
}

/** Asks first, naming what will go. */
export async function resetApp(withTeams: boolean): Promise<void> {
  const now = useTables.getState();
  const match = selectMatch(now)
    ? i18n.t("settings.resetMatch", { count: now.events.length })
    : i18n.t("settings.resetNoMatch");
  const teams =
    withTeams && now.teams.length > 0
      ? i18n.t("settings.resetTeams", { count: now.teams.length })
      : i18n.t("settings.resetKeepsTeams");
  const agreed = await confirm({
    title: i18n.t("settings.resetTitle"),
    message: `${match} ${teams}`,
    confirmLabel: i18n.t("settings.resetConfirm"),
  });
  if (!agreed) return;
  const refusal = await submit((tables) => wipe(tables, withTeams));
  if (!refusal) showToast({ text: i18n.t("settings.resetDone") });
}
