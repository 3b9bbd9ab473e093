import type { TFunction } from "i18next";
import { creditName, dotted, type Label } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { periodCode, periodName } from "@/i18n/periods";
import { findRow } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Adjective, Outcome, Period, Tables } from "@/rules/core/model";
import { formatMinute, PERIOD_END, SECOND, type Range } from "@/rules/core/time";
import { isShot } from "@/rules/library/kinds";
import { findAdjective } from "@/rules/library/library";
import type { Selection } from "@/rules/log/selection";
import { LAST_MINUTES, rangeOf, type Span } from "@/rules/log/span";
import { NONE, type Figure } from "@/rules/log/subject";
import type { Zone } from "@/rules/log/zones";
import { selectSquads } from "@/rules/match/squads";

/** One part of a selection in words. */
type SelectionPart = { key: keyof Selection; label: string };

/** Such as `31′–45+1′`. */
export function rangeName(t: TFunction, tables: Tables, { from, to }: Range): string {
  const format = selectFormat(tables);
  // A range that starts at 30:00 lies in the 31st minute, though 30:00 itself is the 30th's end.
  const minute = formatMinute({ ...from, clockMs: from.clockMs + SECOND }, format);
  if (to.clockMs === PERIOD_END) return t("statistics.since", { minute });
  return `${minute}–${formatMinute(to, format)}`;
}

export function spanName(t: TFunction, tables: Tables, span: Span | null): string {
  if (!span) return t("statistics.wholeMatch");
  if (span.kind === "period") return periodName(t, span.period, selectFormat(tables));
  if (span.kind !== "last") return rangeName(t, tables, rangeOf(tables, span));
  return t("statistics.lastMinutes", { minutes: LAST_MINUTES });
}

/** Such as `First half only`. */
export function periodsName(t: TFunction, tables: Tables, periods: readonly Period[]): string {
  const name = periods.length > 1 ? periodCode : periodName;
  const names = periods.map((period) => name(t, period, selectFormat(tables)));
  return t("statistics.periodsOnly", { periods: names.join(", ") });
}

export function variantName(t: TFunction, variant: Adjective | undefined): string {
  return variant ? nameOf.adjective(t, variant) : t("statistics.noAdjective");
}

const WORDED = ["shots", "passes", "duels", "ballKept"] as const;

/** An outcome as football says it of that figure: on target, accurate, won. */
export function outcomeName(t: TFunction, outcome: Outcome, figure?: Figure | null): string {
  const of = WORDED.find((each) => each === figure) ?? "any";
  return t(`statistics.outcome.${of}.${outcome}`);
}

export function zoneName(t: TFunction, { third, lane }: Zone): string {
  const name = t(`statistics.third.t${third}`);
  return lane ? `${name}, ${t(`statistics.lane.l${lane}`)}` : name;
}

/** The parts that are set: who, what, where and when. */
export function selectionParts(
  t: TFunction,
  tables: Tables,
  selection: Partial<Selection>,
): SelectionPart[] {
  const squads = selectSquads(tables);
  if (!squads) return [];
  const { side, playerId, receiverId, figure, adjective, outcome, zone, ids, span } = selection;
  const action = findRow(tables.actionTypes, selection.actionId ?? null);
  const player = (id: string): string =>
    id === NONE ? t("statistics.noPlayer") : creditName(squads, null, id);
  const labels: Record<keyof Selection, Label> = {
    side: side && (side === "none" ? t("statistics.noTeam") : squads[side].team.code),
    playerId: playerId && player(playerId),
    receiverId: receiverId && t("statistics.toPlayer", { player: player(receiverId) }),
    figure: figure && t(`statistics.figure.${figure}`),
    categoryIds: tables.categories
      .filter(({ id }) => selection.categoryIds?.includes(id))
      .map((category) => nameOf.category(t, category))
      .join(", "),
    actionId: action && nameOf.action(t, action),
    adjective: adjective && variantName(t, action && findAdjective(action, adjective)),
    outcome: outcome && outcomeName(t, outcome, isShot(action?.kind) ? "shots" : figure),
    rated: selection.rated && t("statistics.rated"),
    starred: selection.starred && t("common.star.filter"),
    unfinished: selection.unfinished && t("statistics.unfinished"),
    zone: zone && zoneName(t, zone),
    ids: ids && t("statistics.chosen", { count: ids.length }),
    periods: selection.periods && periodsName(t, tables, selection.periods),
    span: span && spanName(t, tables, span),
  };
  return (Object.keys(labels) as (keyof Selection)[]).flatMap((key) => {
    const label = labels[key];
    return label ? [{ key, label }] : [];
  });
}

/** Such as `CRO · Losses · Own third · First half`. */
export function selectionName(t: TFunction, tables: Tables, selection: Partial<Selection>): string {
  return dotted(...selectionParts(t, tables, selection).map(({ label }) => label));
}

/** The end of a count's testID: `Shot:on target`, or `Shot:none`. */
export function variantId(t: TFunction, action: string, variant: Adjective | undefined): string {
  return `${action}:${variant ? nameOf.adjective(t, variant) : "none"}`;
}
