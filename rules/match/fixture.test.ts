import * as fc from "fast-check";
import type { Rule } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import { after, creation, emptyMatch, member, sampleMatch } from "@/tests/support/matches";
import { createMatch, fixtureForm, suggestFixture, typedFixture } from "./fixture";
import { saveFormations, suggestFormations } from "./formation";
import { selectSquads } from "./squads";

const typed = typedFixture(requireMatch(emptyMatch()));
const faults = (fields: Partial<typeof typed>) =>
  fixtureForm.safeParse({ ...typed, ...fields }).error?.issues.map(({ message }) => message);

test.each(["40", " 40 ", "040", "40min", "40 Minutes", "40'", "40′", "40:00"])(
  "a period of %j is 40 minutes",
  (periodLengthMin) => {
    expect(fixtureForm.parse({ ...typed, periodLengthMin }).periodLengthMin).toBe(40);
  },
);

test.each(["", "0", "-5", "121", "22.5", "4 5", "1:30", "2x45", "1e1", "9".repeat(400)])(
  "a period of %j is refused",
  (periodLengthMin) => {
    expect(faults({ periodLengthMin })).toEqual(["clock.format.wrongLength"]);
  },
);

test("any typed period is either refused or a whole number in range", () => {
  const text = fc.oneof(fc.string(), fc.integer().map(String), fc.nat(200).map(String));
  fc.assert(
    fc.property(text, (periodLengthMin) => {
      const minutes = fixtureForm.safeParse({ ...typed, periodLengthMin }).data?.periodLengthMin;
      return minutes === undefined || (Number.isInteger(minutes) && minutes >= 1 && minutes <= 120);
    }),
    { seed: 5 },
  );
});

test("the same team twice shows beside other faults", () => {
  expect(faults({ awayTeamId: typed.homeTeamId, periodLengthMin: "x" })).toEqual([
    "clock.format.wrongLength",
    "refusal.sameTeam",
  ]);
});

test("the last match's teams are suggested, but not the sample's", () => {
  const own = emptyMatch();
  expect(suggestFixture(own, "2026-10-10")).toMatchObject({
    homeTeamId: requireMatch(own).homeTeamId,
    date: "2026-10-10",
  });
  expect(suggestFixture(sampleMatch(), "2026-10-10").homeTeamId).toBe("");
});

test("a saved formation brings back the kickoff lineup, less anyone deleted since", () => {
  const played = sampleMatch();
  const squads = selectSquads(played)!;
  const gone = member(played, "home", 10).id;
  const next = after(
    played,
    (tables) => saveFormations(tables, suggestFormations(squads)),
    () => ({ players: { remove: [gone] } }),
    (tables) => createMatch(tables, requireMatch(tables), creation()),
  );
  expect(next.substitutions).toEqual([]);
  expect(selectSquads(next)!.home.members).toEqual(
    squads.home.members.filter(({ id }) => id !== gone),
  );
});

test("a new match keeps the last one's format", () => {
  const format = { playedIn: "quarters", periodLengthMin: 15, extraLengthMin: 4 } as const;
  const last = after(emptyMatch(), (tables) => changeMatch(tables, format));
  const fixture = fixtureForm.parse(typedFixture(suggestFixture(last, "2026-10-10")));
  const next = after(last, (tables) => createMatch(tables, fixture, creation()));
  expect(requireMatch(next)).toMatchObject({ ...format, homeAttacksLeft: [3, 4] });
});

test("a new match keeps the default player only if its lineup has him", () => {
  const match = emptyMatch();
  const { id } = member(match, "home", 10);
  const withDefault = after(match, (tables) => changeSettings(tables, { defaultPlayerId: id }));
  const next: Rule = (tables) => createMatch(tables, requireMatch(tables), creation());
  const keep: Rule = (tables) => saveFormations(tables, suggestFormations(selectSquads(tables)!));
  expect(selectSettings(after(withDefault, next)).defaultPlayerId).toBeNull();
  expect(selectSettings(after(withDefault, keep, next)).defaultPlayerId).toBe(id);
});
