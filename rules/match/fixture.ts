import { z } from "zod";
import { findRow, type Change } from "@/rules/core/change";
import { type Creation } from "@/rules/core/creation";
import type { MessageKey } from "@/rules/core/messages";
import { schemas, type Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { tidy } from "@/rules/core/text";
import { replaceMatch, selectMatch, type Fixture } from "./match";

const DEFAULT_PERIOD_MIN = 45;
export const LONGEST_PERIOD_MIN = 120;
export const LONGEST_COMPETITION = 60;
/** Whole minutes, as in `45`, `45 min`, `45′` or `45:00`. */
const MINUTES = /^(\d+)(?:[:.,]00?)? ?(?:m|min\.?|mins|minut(?:es?|os?|i)|['’′])?$/i;

const teamId = z.string().min(1, "setup.error.teamMissing" satisfies MessageKey);

/** From what was typed in Match setup to a fixture. Its messages are message keys. */
export const fixtureForm = z
  .object({
    homeTeamId: teamId,
    awayTeamId: teamId,
    date: schemas.matches.shape.date,
    competition: z
      .string()
      .overwrite(tidy)
      .max(LONGEST_COMPETITION, "setup.error.competitionLong" satisfies MessageKey),
    periodLengthMin: z
      .string()
      .transform((typed) => Number(MINUTES.exec(tidy(typed))?.[1]))
      .pipe(
        z
          .number("setup.error.periodLength" satisfies MessageKey)
          .min(1)
          .max(LONGEST_PERIOD_MIN),
      ),
  })
  .refine(({ homeTeamId, awayTeamId }) => homeTeamId === "" || homeTeamId !== awayTeamId, {
    path: ["awayTeamId"],
    error: "refusal.sameTeam" satisfies MessageKey,
    // Also while another field is wrong, so that every fault shows at once.
    when: () => true,
  });

export type TypedFixture = z.input<typeof fixtureForm>;

export function typedFixture(fixture: Fixture): TypedFixture {
  const { homeTeamId, awayTeamId, date, competition, periodLengthMin } = fixture;
  return { homeTeamId, awayTeamId, date, competition, periodLengthMin: String(periodLengthMin) };
}

/** What a new match's form opens with: today, and the teams of the user's own last match. */
export function suggestFixture(tables: Tables, today: string): Fixture {
  const match = selectMatch(tables);
  const last = match?.isSample ? undefined : match;
  return {
    homeTeamId: last?.homeTeamId ?? "",
    awayTeamId: last?.awayTeamId ?? "",
    date: today,
    competition: "",
    periodLengthMin: DEFAULT_PERIOD_MIN,
  };
}

/** A new match in place of the old one, in which each team starts from its saved formation. */
export function createMatch(tables: Tables, fixture: Fixture, creation: Creation): Change {
  const lineup = [fixture.homeTeamId, fixture.awayTeamId].flatMap(
    (id) => required(findRow(tables.teams, id)).savedLineup,
  );
  return replaceMatch(tables, fixture, lineup, creation);
}
