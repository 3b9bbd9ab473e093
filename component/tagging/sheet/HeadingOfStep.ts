import type { TFunction } from "i18next";
import { creditName, dotted, entryTitle } from "@/i18n/describe";
import { periodCode } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { formatClock, type MatchTime } from "@/rules/core/time";
import type { Squads } from "@/rules/match/squads";
import { selectNoteDraft } from "@/state/tagging/notes";
import { eventOfStep, halfEntryOfStep, isOpen, isPassing, type Step } from "@/state/tagging/sheet";
import type { HeadingText } from "./Heading";

/** What the sheet is asking, and about which entry. */
export function headingOf(
  t: TFunction,
  tables: Tables,
  step: Step,
  squads: Squads,
): HeadingText | undefined {
  // The walk leads through the whole match, so a time alone would not say which entry this is.
  const when = ({ period, clockMs }: MatchTime): string =>
    "walking" in step && step.walking
      ? `${periodCode(t, period, selectFormat(tables))} ${formatClock(clockMs)}`
      : formatClock(clockMs);
  const event = eventOfStep(tables, step);
  if (event) {
    const who = creditName(squads, event.teamId, event.playerId);
    const asksWho = isPassing(step) ? isOpen(step, "player") : step.kind === "player";
    return {
      title: entryTitle(t, event, tables.actionTypes),
      detail: dotted(when(event), asksWho && !who ? t("tagging.who") : who),
    };
  }
  const half = halfEntryOfStep(tables, step);
  const [time, who] = half ? [when(half), creditName(squads, null, half.playerId)] : [];
  switch (step.kind) {
    case "leaves":
      return { title: t("tagging.whoLeaves"), detail: time };
    case "enters":
      return {
        title: t("tagging.whoEnters"),
        detail: `${time} · ${t("tagging.leaving", { who })}`,
      };
    case "booked":
      return { title: t("tagging.whoIsBooked"), detail: time };
    case "card":
      return { title: who ?? "", detail: time };
    case "note": {
      const draft = selectNoteDraft(tables);
      return { title: t("tagging.note"), detail: draft && formatClock(draft.clockMs) };
    }
    case "move":
      return {
        title: t("tagging.moveTitle"),
        detail: t(step.from ? "tagging.moveTo" : "tagging.moveFrom"),
      };
    case "default":
    case "period":
    case "clock":
    case "grids":
    case "plan":
    case "score":
      return { title: t(`tagging.${step.kind}Title`) };
    case "follow":
      return { title: t("tagging.follow.name") };
    default:
      return undefined;
  }
}
