import { create } from "zustand";
import type { Side, Tables } from "@/rules/core/model";
import { selectMatch } from "@/rules/match/match";
import { findMember, selectSquads, type Member } from "@/rules/match/squads";
import { NO_FILTER, type LogFilter } from "@/rules/stats/log";
import { keepFilterValid as keepSelectionValid } from "./selection";

type LogView = { filter: LogFilter; latestFirst: boolean };

/** How the log is shown. It lives here because the log unmounts whenever another tab is chosen. */
export const useLogView = create<LogView>(() => ({ filter: NO_FILTER, latestFirst: false }));

function refilter(change: (filter: LogFilter) => Partial<LogFilter>): void {
  useLogView.setState(({ filter }) => ({ filter: { ...filter, ...change(filter) } }));
}

export function clearFilters(): void {
  useLogView.setState({ filter: NO_FILTER });
}

/** A team, a player and "unfinished" each say whose entries to show, so one replaces another. */
const ANYONE = { side: null, playerId: null, unfinished: false };

export function toggleSide(side: Side): void {
  refilter((filter) => ({ ...ANYONE, side: filter.side === side ? null : side }));
}

export function filterByPlayer(member: Member | null): void {
  refilter(() => (member ? { ...ANYONE, playerId: member.id } : { playerId: null }));
}

export function toggleUnfinished(): void {
  refilter(({ unfinished }) => ({ ...ANYONE, unfinished: !unfinished }));
}

export function toggleCategory(id: string): void {
  refilter(({ categoryIds }) => ({
    categoryIds: categoryIds.includes(id)
      ? categoryIds.filter((other) => other !== id)
      : [...categoryIds, id],
  }));
}

export function toggleOrder(): void {
  useLogView.setState(({ latestFirst }) => ({ latestFirst: !latestFirst }));
}

export function keepFilterValid(tables: Tables, before: Tables): void {
  keepSelectionValid(tables, before);
  if (selectMatch(tables)?.id !== selectMatch(before)?.id) return clearFilters();
  const { playerId } = useLogView.getState().filter;
  const squads = playerId !== null && selectSquads(tables);
  if (squads && !findMember(squads, playerId)) filterByPlayer(null);
}
