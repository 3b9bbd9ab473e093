import type { CellContext } from "@/component/grid/cellText";
import { useShownLineup } from "@/component/tagging/useShownLineup";
import { selectSquads } from "@/rules/squads";
import { useTables } from "@/state/tables";

/** What `cellText` needs to name a binding, and to tell whether it is dead. */
export function useCellContext(): CellContext {
  return {
    teams: useTables((tables) => tables.teams),
    players: useTables((tables) => tables.players),
    squads: useTables(selectSquads),
    lineup: useShownLineup(),
  };
}
