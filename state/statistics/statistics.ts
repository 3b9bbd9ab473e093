import { create } from "zustand";
import { i18n } from "@/i18n";
import type { Side } from "@/rules/core/model";
import type { Selection } from "@/rules/log/selection";
import { NONE, type Subject } from "@/rules/log/subject";
import type { Zone } from "@/rules/log/zones";
import type { Owner } from "@/rules/match/owner";
import { findMember, selectSquads } from "@/rules/match/squads";
import {
  ratePlayer,
  type ColumnGroup,
  type Order,
  type PlayerLine,
} from "@/rules/statistics/players";
import { choiceOf, type SpanChoice } from "@/rules/statistics/spans";
import { togglePin } from "@/rules/statistics/summary";
import { perform, useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";

export const PAGES = ["summary", "pitch", "players", "counts"] as const;
export type Drawing = "zones" | "marks" | "links";
/** Counts by player, of one action or of all; `null` counts by team. */
export type ByPlayer = { actionId: string | null } | null;

type StatisticsView = {
  page: (typeof PAGES)[number];
  span: SpanChoice;
  /** The team on Pitch and Players; `null` until the analyst chooses one. */
  side: Side | null;
  /** What Pitch shows. `subject` is `null` until the analyst chooses one. */
  bothTeams: boolean;
  playerId: string | null;
  subject: Partial<Subject> | null;
  /** The zone that a number brought with it to Pitch. */
  zone: Zone | null;
  drawing: Drawing;
  /** Whether Pitch shows the shots of `subject` as Moves, and which one is drawn. */
  moves: boolean;
  shotId: number | null;
  order: Order;
  /** The columns of Players, where not all of them fit. */
  columns: ColumnGroup;
  byPlayer: ByPlayer;
};

const FIRST_VIEW: StatisticsView = {
  page: "summary",
  span: "match",
  side: null,
  bothTeams: false,
  playerId: null,
  subject: null,
  zone: null,
  drawing: "zones",
  moves: false,
  shotId: null,
  order: { by: "number", descending: false },
  columns: "attack",
  byPlayer: null,
};

/** It lives here because Statistics unmounts whenever another tab is chosen. */
export const useStatisticsView = create<StatisticsView>(() => FIRST_VIEW);

export function showInStatistics(parts: Partial<StatisticsView>): void {
  useStatisticsView.setState(parts);
}

/** `null` is both teams, which only Pitch can show. */
export function showTeam(side: Side | null, playerId: string | null = null): void {
  showInStatistics({ ...(side && { side }), bothTeams: !side, playerId, shotId: null });
}

/** Whether Pitch's own controls can say this selection. */
export function isMappable({ side, playerId, ids }: Partial<Selection>): boolean {
  return side !== "none" && playerId !== NONE && !ids;
}

export function showOnMap(selection: Partial<Selection>): void {
  const { playerId = null, zone = null, figure, actionId, adjective, outcome } = selection;
  const squads = selectSquads(useTables.getState());
  const side = (squads && findMember(squads, playerId)?.side) ?? selection.side;
  showTeam(side && side !== "none" ? side : null, playerId);
  showSubject({ figure, actionId, adjective, outcome });
  showInStatistics({ page: "pitch", span: choiceOf(useTables.getState(), selection.span), zone });
}

/** A zone belongs to the number that brought it, so it goes with that subject. */
export function showSubject(subject: Partial<Subject>, moves = false): void {
  showInStatistics({ subject, moves, zone: null });
}

/** Opens Pitch on the Moves of a shot's team in a span, with that shot's drawn. */
export function showMove(shotId: number, side: Owner, span: Selection["span"]): void {
  showOnMap({ side, span, figure: "shots" });
  showInStatistics({ moves: true, shotId });
}

export function resetStatisticsView(): void {
  useStatisticsView.setState(FIRST_VIEW, true);
}

/** The same mark again clears it. A mark that is replaced can be brought back from a toast. */
export function rate({ member, rating: was }: PlayerLine, mark: number): void {
  const rating = mark === was ? null : mark;
  if (was === null) return void perform((tables) => ratePlayer(tables, member.id, rating));
  performWithUndo(
    (tables) => ratePlayer(tables, member.id, rating),
    i18n.t("statistics.ratingWas", { player: member.shirtName, rating: was }),
  );
}

export function pinAction(actionId: string): void {
  perform((tables) => togglePin(tables, actionId));
}
