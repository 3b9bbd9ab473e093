import sample from "@/assets/data/sample.json";
import squads from "@/assets/data/squads.json";
import { settings } from "@/i18n/en/settings";
import { teamForm } from "@/rules/teams/teams";
import { CLUBS, withClubs } from "@/tests/support/league";
import { fromStored, sampleMatch, toStored } from "@/tests/support/matches";
import { readLeague, readSample } from "./bundled";

test("each asset is parsed once", () => {
  expect(readLeague()?.divisions.map(({ teams }) => teams.length)).toEqual([20, 24]);
  expect(readLeague()).toBe(readLeague());
  expect(readSample()?.competition).toBe("World Cup final");
  expect(readSample()).toBe(readSample());
});

test("every club passes the editor's rules, and wears each shirt once", () => {
  for (const club of CLUBS) {
    expect(club).toMatchObject(teamForm.parse(club));
    expect(new Set(club.players.map(({ number }) => number)).size).toBe(club.players.length);
  }
});

test("all clubs fit in storage beside the sample, and a second import adds nothing", async () => {
  const before = sampleMatch();
  const tables = withClubs(undefined, before);
  expect(tables.teams).toHaveLength(before.teams.length + 44);
  expect(tables.players).toHaveLength(before.players.length + 1221);
  expect(await fromStored(await toStored(tables))).toEqual(tables);
  expect(withClubs(undefined, tables)).toEqual(tables);
});

test("the app shows each asset's own credit", () => {
  expect(settings.credit).toMatchObject({ squads: squads.credit, sample: sample.credit });
});
