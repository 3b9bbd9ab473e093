import { i18n } from "@/i18n";
import { liveTime } from "@/rules/clock/clock";
import type { Change, Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { consequencesOf, isHarmless, type Consequences } from "@/rules/match/consequences";
import type { Credit } from "@/rules/match/credit";
import { formatScore } from "@/rules/match/score";
import { selectPlay } from "@/rules/tagging/play";
import { confirm, type Confirmation } from "./confirm";
import { submit, useTables } from "./tables";

/** `message` comes before the numbers. With `always`, it asks even if the change does no harm. */
type Asking = Confirmation & { always?: boolean };

/** More names than this in one sentence would not be read. */
const MOST_NAMED = 4;

function compare(before: Tables, change: Change): Consequences {
  const now = liveTime(before, Date.now());
  return consequencesOf(before, change, { now, entriesOf: (tables) => selectPlay(tables).entries });
}

function creditSentences(credit: Credit): string[] {
  const { t } = i18n;
  return (["recredited", "minutes", "offPitch"] as const).flatMap((what) => {
    const items = credit[what].map((one) => t(`match.consequences.${what}.item`, one));
    const named = items.slice(0, MOST_NAMED).join("; ");
    const more = items.length - MOST_NAMED;
    const list = more > 0 ? t("match.consequences.andMore", { list: named, more }) : named;
    return list ? t(`match.consequences.${what}.all`, { list }) : [];
  });
}

/** What `change` does to who is credited and to the minutes played. True before it is made, and after. */
export function tellCredit(before: Tables, change: Change): string[] {
  return creditSentences(compare(before, change));
}

/** For `performWithUndo`: a toast that says `text`, and then all that `tellCredit` does. */
export function withCredit(text: string): (before: Tables, change: Change) => string {
  return (before, change) => {
    const told = tellCredit(before, change);
    return told.length > 0 ? `${text.replace(/\.$/, "")}. ${told.join(" ")}` : text;
  };
}

function sentencesOf({ score, lost, ...counts }: Consequences): string[] {
  const { t } = i18n;
  const list = lost
    .map(({ what, count }) => t(`match.consequences.lost.${what}`, { count }))
    .join(", ");
  const scores = score && { from: formatScore(score.from), to: formatScore(score.to) };
  return [
    ...(scores ? [t("match.consequences.score", scores)] : []),
    ...(list ? [t("match.consequences.deletes", { list })] : []),
    ...creditSentences(counts),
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
  const consequences = compare(tables, change);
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
