import type { Entry, Substitution, Tables } from "@/rules/core/model";
import { fit } from "@/rules/match/recording";

export type SubstitutionEnd = "outPlayerId" | "inPlayerId";
const ENDS: readonly SubstitutionEnd[] = ["outPlayerId", "inPlayerId"];

/** The same team's other substitutions. */
export function othersLike(
  { substitutions }: Tables,
  { id, teamId }: Substitution,
): Substitution[] {
  return substitutions.filter((other) => other.id !== id && other.teamId === teamId);
}

/**
 * Two substitutions whose players were entered crosswise cannot be mended one at a time: the first
 * edit would use a player twice. So an edit that takes another's player hands its own over. This
 * gives that other substitution as it then is, if the edit needs it and the two fit together.
 */
export function uncrossed(
  tables: Tables,
  original: Entry,
  edited: Entry,
): Substitution | undefined {
  if (original.kind !== "substitution" || edited.kind !== "substitution") return undefined;

  if (fit(tables, edited)) return undefined;
  return othersLike(tables, original)
    .map((other) =>
      ENDS.filter((end) => other[end] === edited[end]).reduce(
        (traded, end) => ({ ...traded, [end]: original[end] }),
        other,
      ),
    )
    .find((traded) => fit(tables, edited, traded));
}
