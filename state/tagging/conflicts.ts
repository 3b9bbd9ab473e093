import { i18n } from "@/i18n";
import { entryDetail } from "@/i18n/describe";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Entry, Substitution } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { formatMinute } from "@/rules/core/time";
import { isPair } from "@/rules/match/recordingConflicts";
import { selectSquads } from "@/rules/match/squads";
import { confirm } from "@/state/core/confirm";
import { useTables } from "@/state/core/tables";

/** Names the substitutions that cannot stay once `cause` is changed, and asks whether they may go. */
export function confirmRemoval(cause: Entry, others: readonly Substitution[]): Promise<boolean> {
  const { t } = i18n;
  const tables = useTables.getState();
  const [squads, format] = [required(selectSquads(tables)), selectFormat(tables)];
  const count = others.length;
  const paired = count === 1 && others.every((other) => isPair(cause, other));
  const why = paired ? t("log.alsoRemove.pair") : t("log.alsoRemove.message", { count });
  const lines = others.map(
    (each) => `${formatMinute(each, format)} ${entryDetail(t, each, squads)}`,
  );
  return confirm({
    title: t("log.alsoRemove.title", { count }),
    message: [why, ...lines].join("\n"),
    confirmLabel: t("log.alsoRemove.confirm"),
  });
}
