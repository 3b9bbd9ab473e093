import { findRow, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { lastEntryId } from "@/rules/core/entries";
import type { Settings, Tables } from "@/rules/core/model";
import { changeSettings, defaultFields, selectSettings, type Credit } from "@/rules/core/settings";
import { selectActiveGrid } from "@/rules/library/library";

type Setup = { gridId: string; following: boolean; followBoard?: Settings["followBoard"] };

/** The answers to "What will you tag?". My team is one answer for each side. */
const SETUPS = {
  moments: { gridId: "essentials", following: false },
  possession: { gridId: "essentials", following: true, followBoard: "teams" },
  home: { gridId: "full", following: true, followBoard: "home" },
  away: { gridId: "full", following: true, followBoard: "away" },
  both: { gridId: "full", following: true },
  player: { gridId: "full", following: false },
} satisfies Record<string, Setup>;

export type Plan = keyof typeof SETUPS;

/** Sets the grid, Follow and the default. A preset grid that has been deleted stays deleted. */
export function applyPlan(tables: Tables, plan: Plan, player: Credit | null = null): Change {
  const { gridId, following, followBoard }: Setup = SETUPS[plan];
  return changeSettings(tables, {
    ...(findRow(tables.grids, gridId) && { activeGridId: gridId }),
    following,
    followBoard,
    followed: undefined,
    ...defaultFields(player),
  });
}

/** The answer that the settings amount to now, if any. */
export function selectPlan(tables: Tables): Plan | undefined {
  const { following = false, followBoard, defaultPlayerId, defaultTeamId } = selectSettings(tables);
  const holds = (plan: Plan): boolean => {
    const setup: Setup = SETUPS[plan];
    return (
      setup.gridId === selectActiveGrid(tables)?.id &&
      setup.following === following &&
      (!following || setup.followBoard === followBoard) &&
      (plan === "player") === (defaultPlayerId !== null)
    );
  };
  return defaultTeamId === null ? (Object.keys(SETUPS) as Plan[]).find(holds) : undefined;
}

export function isBeforeKickoff(tables: Tables): boolean {
  return selectMatch(tables)?.status === "setup" && lastEntryId(tables) === 0;
}
