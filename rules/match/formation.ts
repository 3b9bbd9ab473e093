import { z } from "zod";
import { findRow, type Change } from "@/rules/core/change";
import type { MessageKey } from "@/rules/core/messages";
import { POSITIONS, SIDES, type Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { tidy } from "@/rules/core/text";
import { withStatus } from "./lineupEdits";
import { choiceOf } from "./match";
import { stationOf } from "./roles";
import { selectSquads, type Squad, type Squads } from "./squads";

export const LONGEST_FORMATION = 30;

const formation = z
  .object({ keep: z.boolean(), name: z.string().overwrite(tidy) })
  .refine(({ keep, name }) => !keep || name.length <= LONGEST_FORMATION, {
    path: ["name"],
    error: "setup.error.formationLong" satisfies MessageKey,
  });

export const formationsForm = z.object({ home: formation, away: formation });
export type Formations = z.infer<typeof formationsForm>;

/** The starters counted by line, such as `4-3-3`; empty unless just one of them is a keeper. */
function shapeOf(squad: Squad): string {
  const lines = withStatus(squad, "starter").map((member) => stationOf(member).line);
  const [keepers, ...outfield] = POSITIONS.map((at) => lines.filter((line) => line === at).length);
  return keepers === 1 ? outfield.filter((count) => count > 0).join("-") : "";
}

/** Ticks each team that has starters, under the name that it had or else its shape. */
export function suggestFormations({ home, away }: Squads): Formations {
  const suggest = (squad: Squad): Formations["home"] => ({
    keep: withStatus(squad, "starter").length > 0,
    name: squad.team.formation || shapeOf(squad),
  });
  return { home: suggest(home), away: suggest(away) };
}

/** Keeps the kickoff statuses and roles of the ticked sides with their teams, for their next match. */
export function saveFormations(tables: Tables, formations: Formations): Change {
  const squads = required(selectSquads(tables));
  const put = SIDES.filter((side) => formations[side].keep).map((side) => ({
    // Not the squad's team, whose code may have been changed for display.
    ...required(findRow(tables.teams, squads[side].team.id)),
    formation: formations[side].name,
    savedLineup: squads[side].members
      .filter(({ status, role }) => status !== "out" || role !== "")
      .map(choiceOf),
  }));
  return { teams: { put } };
}
