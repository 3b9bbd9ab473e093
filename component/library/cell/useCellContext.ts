import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { useShownLineup } from "@/state/tagging/shownLineup";
import type { CellContext } from "./cellText";

/** What `cellText` needs to name a binding, and to tell whether it is dead. */
export function useCellContext(): CellContext {
  return {
    teams: useTables((tables) => tables.teams),
    players: useTables((tables) => tables.players),
    squads: useTables(selectSquads),
    lineup: useShownLineup(),
  };
}
