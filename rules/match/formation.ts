import { z } from "zod";
import { findRow, type Change } from "@/rules/core/change";
import type { MessageKey } from "@/rules/core/messages";
import { SIDES, type Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { tidy } from "@/rules/core/text";
import { withStatus } from "./lineupEdits";
import { savedLineupOf } from "./match";
import { shapeOf } from "./shaping";
import { selectSquads, type Squad, type Squads } from "./squads";

export const LONGEST_FORMATION = 30;

const formation = z
  .object({ keep: z.boolean(), name: z.string().overwrite(tidy) })
  .refine(({ keep, name }) => !keep || name.length <= LONGEST_FORMATION, {
    path: ["name"],
    error: "match.error.formationLong" satisfies MessageKey,
  });

export const formationsForm = z.object({ home: formation, away: formation });
export type Formations = z.infer<typeof formationsForm>;

/** The name that a formation was saved under, while its shape is the same; else the new shape. */
function nameFor(squad: Squad): string {
  const { team, members } = squad;
  const saved = team.savedLineup.flatMap(({ playerId, status, role, place }) => {
    const member = findRow(members, playerId);
    return member && status === "starter" ? [{ ...member, role, place }] : [];
  });
  const shape = shapeOf(withStatus(squad, "starter"));
  return (saved.length > 0 && shape === shapeOf(saved) && team.formation) || shape;
}

/** Ticks each team that has starters, and names its formation. */
export function suggestFormations({ home, away }: Squads): Formations {
  const suggest = (squad: Squad): Formations["home"] => ({
    keep: withStatus(squad, "starter").length > 0,
    name: nameFor(squad),
  });
  return { home: suggest(home), away: suggest(away) };
}

/** Keeps the kickoff statuses, roles and places of the ticked sides with their teams, for their next match. */
export function saveFormations(tables: Tables, formations: Formations): Change {
  const squads = required(selectSquads(tables));
  const put = SIDES.filter((side) => formations[side].keep).map((side) => ({
    // Not the squad's team, whose code may have been changed for display.
    ...required(findRow(tables.teams, squads[side].team.id)),
    formation: formations[side].name,
    savedLineup: savedLineupOf(squads[side].members),
  }));
  return { teams: { put } };
}
