import { z } from "zod";
import { applyChange, findRow, type Change } from "@/rules/core/change";
import type { Creation } from "@/rules/core/creation";
import { changeMatch, selectFormat, selectMatch } from "@/rules/core/currentMatch";
import type { MessageKey } from "@/rules/core/messages";
import { schemas, type Match, type Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { USUAL_FORMAT } from "@/rules/core/time";
import { typedLine } from "@/rules/teams/typedText";
import { changeFormat, formatFields, formatFrom, typedFormat } from "./format";
import { replaceMatch, type Fixture } from "./match";

export const LONGEST_COMPETITION = 60;

const teamId = z.string().min(1, "match.error.teamMissing" satisfies MessageKey);

/** From what was typed in Match setup to a fixture. Its messages are message keys. */
export const fixtureForm = z
  .object({
    homeTeamId: teamId,
    awayTeamId: teamId,
    date: schemas.matches.shape.date,
    competition: typedLine(LONGEST_COMPETITION, "match.error.competitionLong"),
    ...formatFields,
  })
  .refine(({ homeTeamId, awayTeamId }) => homeTeamId === "" || homeTeamId !== awayTeamId, {
    path: ["awayTeamId"],
    error: "refusal.sameTeam" satisfies MessageKey,
    // Also while another field is wrong, so that every fault shows at once.
    when: () => true,
  })
  .transform((clean): Fixture => ({ ...clean, ...formatFrom(clean) }));

export type TypedFixture = z.input<typeof fixtureForm>;

function lastOwnMatch(tables: Tables): Match | undefined {
  const match = selectMatch(tables);
  return match?.isSample ? undefined : match;
}

export function typedFixture(fixture: Fixture): TypedFixture {
  const { homeTeamId, awayTeamId, date, competition } = fixture;
  return { homeTeamId, awayTeamId, date, competition, ...typedFormat(fixture) };
}

/** What a new match's form opens with: today, and the teams and format of the user's own last match. */
export function suggestFixture(tables: Tables, today: string): Fixture {
  const last = lastOwnMatch(tables);
  return {
    homeTeamId: last?.homeTeamId ?? "",
    awayTeamId: last?.awayTeamId ?? "",
    date: today,
    competition: "",
    ...(last ? selectFormat(tables) : USUAL_FORMAT),
  };
}

/** A new match in place of the old one, in which each team starts from its saved formation. */
export function createMatch(tables: Tables, fixture: Fixture, creation: Creation): Change {
  const lineup = [fixture.homeTeamId, fixture.awayTeamId].flatMap(
    (id) => required(findRow(tables.teams, id)).savedLineup,
  );
  const playersASide = lastOwnMatch(tables)?.playersASide;
  return replaceMatch(tables, { ...fixture, playersASide }, lineup, creation);
}

/** Everything of the current match but its teams, which its entries depend on. */
export function changeFixture(tables: Tables, fixture: Fixture): Change {
  const { date, competition } = fixture;
  return changeMatch(applyChange(tables, changeFormat(tables, fixture)), { date, competition });
}
