import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { consequencesOf, isHarmless, type Consequences } from "@/rules/match/consequences";
import { formatScore } from "@/rules/match/score";
import { confirm, type Confirmation } from "./confirm";
import { submit, useTables } from "./tables";

/** `message` comes before the numbers. With `always`, it asks even if the change does no harm. */
type Asking = Confirmation & { always?: boolean };

function sentencesOf({ score, lost, ...counts }: Consequences): string[] {
  const { t } = i18n;

  const list = lost
    .map(({ what, count }) => t(`match.consequences.lost.${what}`, { count }))
    .join(", ");
  return [
    ...(score
      ? [
          t("match.consequences.score", {
            from: formatScore(score.from),
            to: formatScore(score.to),
          }),
        ]
      : []),
    ...(list ? [t("match.consequences.deletes", { list })] : []),
    ...(["recounted", "orphanedButtons", "loosenedButtons"] as const)
      .filter((what) => counts[what] > 0)
      .map((what) => t(`match.consequences.${what}`, { count: counts[what] })),
  ];
}

/**
 * Asks, with the numbers, if `rule` would alter or delete anything recorded, and resolves to whether
 * to go on. It changes nothing. A rule that refuses is let through, to say why when it is performed.
 */
export async function confirmConsequences(rule: Rule, question: Asking): Promise<boolean> {
  const { always, message, ...labels } = question;
  const tables = useTables.getState();
  const change = outcomeOf(() => rule(tables));
  if (change instanceof Refusal) return true;
  const consequences = consequencesOf(tables, change);
  if (!always && isHarmless(consequences)) return true;
  const paragraphs = [message, ...sentencesOf(consequences)].filter(Boolean);
  return confirm({ ...labels, message: paragraphs.join("\n\n") });
}

/** For forms: `confirmConsequences`, then `submit`. */
export async function submitConfirmed(
  rule: Rule,
  question: Asking,
): Promise<Refusal | "declined" | null> {
  return (await confirmConsequences(rule, question)) ? submit(rule) : "declined";
}
