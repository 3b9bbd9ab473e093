import { z } from "zod";
import type { Change } from "@/rules/core/change";
import type { MessageKey } from "@/rules/core/messages";
import { LIMITS, type MatchPlayer, type Tables } from "@/rules/core/model";
import { tidy } from "@/rules/core/text";
import { roleCodeOf } from "@/rules/teams/roles";
import { typedLine, typedProse } from "@/rules/teams/typedText";
import { hasBegun, keepingShirts, matchPlayerOf } from "./lineupEdits";

export const LONGEST_ROLE = 40;
/** A whole mark, as in `7`, `7.0` or `7/10`. */
const MARK = /^(\d+)(?:[.,]0)?(?: ?\/ ?10)?$/;

const prose = typedProse("match.card.error.textLong");
const NOT_A_MARK: MessageKey = "match.card.error.rating";

/** From what was typed on a Player card to what is stored. Its messages are message keys. */
export const cardForm = z.object({
  role: typedLine(LONGEST_ROLE, "match.card.error.roleLong"),
  notes: prose,
  conclusion: prose,
  rating: z
    .string()
    .overwrite(tidy)
    .transform((typed) => (typed === "" ? null : Number(MARK.exec(typed)?.[1])))
    .pipe(z.number(NOT_A_MARK).min(1).max(LIMITS.rating).nullable()),
  judgment: prose,
});

export type TypedCard = z.input<typeof cardForm>;
export type Card = z.output<typeof cardForm>;

export function typedCard({ role, notes, conclusion, rating, judgment }: MatchPlayer): TypedCard {
  return { role, notes, conclusion, rating: rating?.toString() ?? "", judgment };
}

/**
 * What to store while the card is being typed, mistakes and all. Text is kept up to its limit. A
 * wrong rating leaves the `earlier` one: on the way to `11`, the analyst did not mean `1`.
 */
export function cardSoFar(typed: TypedCard, earlier: number | null): Card {
  const kept = (text: string): string => text.trim().slice(0, LIMITS.noteLength);
  const rating = cardForm.shape.rating.safeParse(typed.rating);
  return {
    role: tidy(typed.role).slice(0, LONGEST_ROLE),
    notes: kept(typed.notes),
    conclusion: kept(typed.conclusion),
    rating: rating.success ? rating.data : earlier,
    judgment: kept(typed.judgment),
  };
}

/** Before kickoff, a player who is given another listed role leaves his place, to stand where that role does. */
export function changePlayerCard(tables: Tables, playerId: string, card: Partial<Card>): Change {
  const row = matchPlayerOf(tables, playerId);
  const role = roleCodeOf(card.role ?? row.role);
  const moves = !hasBegun(tables) && role && role !== roleCodeOf(row.role);
  const put = [{ ...row, ...card, ...(moves && { place: undefined }) }];
  return keepingShirts(tables, { matchPlayers: { put } });
}
