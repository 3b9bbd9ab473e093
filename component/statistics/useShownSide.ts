import type { Side } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import { findMember, otherSide, sideOfTeam } from "@/rules/match/squads";
import { selectCoverage } from "@/rules/statistics/coverage";
import { useStatisticsView } from "@/state/statistics/statistics";
import type { Review } from "./review";

/** The team chosen; at first the one that the analyst follows, by his default or by his events. */
export function useShownSide({ tables, squads }: Review): Side {
  const chosen = useStatisticsView(({ side }) => side);
  if (chosen) return chosen;
  const { defaultTeamId, defaultPlayerId } = selectSettings(tables);
  const side =
    sideOfTeam(squads, defaultTeamId) ?? findMember(squads, defaultPlayerId)?.side ?? "home";
  const isTagged = (each: Side): boolean => selectCoverage(tables)[each].isTagged;
  return isTagged(side) || !isTagged(otherSide(side)) ? side : otherSide(side);
}
