import { changeSettings, selectSettings } from "@/rules/core/settings";
import { undoOf } from "@/rules/safety/undo";
import { CLUBS, withClubs } from "@/tests/support/league";
import { after, emptyMatch, freshInstall } from "@/tests/support/matches";
import { putTeam, removeTeam, searchTeams, selectTeamListings, teamForm } from "./teams";

const typed = { name: "Arsenal", code: "ARS", color: "#CC0000" };

test.each([
  [" ars ", "ARS"],
  ["a r s", "ARS"],
  ["o\u0308st", "ÖST"],
])("the code %j is stored as %s", (code, stored) => {
  expect(teamForm.parse({ ...typed, code }).code).toBe(stored);
});

test.each(["", "AR", "ARSE", "A1S", "A-S", "𝐀𝐁𝐂"])("the code %j is refused", (code) => {
  const issues = teamForm.safeParse({ ...typed, code }).error?.issues;
  expect(issues).toMatchObject([{ message: "teams.error.code" }]);
});

test("a name is measured after it is tidied", () => {
  expect(teamForm.parse({ ...typed, name: ` ${"e\u0301".repeat(40)} ` }).name).toHaveLength(40);
  expect(teamForm.safeParse({ ...typed, name: "e".repeat(41) }).success).toBe(false);
});

test("editing a team keeps its origin and formation", () => {
  const before = emptyMatch();
  const team = before.teams[0]!;
  const tables = after(before, (now) => putTeam(now, team.id, typed, 1));
  expect(tables.teams).toEqual([{ ...team, ...typed }, before.teams[1]]);
});

test("teams are listed alphabetically with their counts, and found by name or code", () => {
  const tables = after(withClubs(["Wrexham", "Manchester City"]), (now) =>
    putTeam(now, "own", { ...typed, name: "örebro", code: "OSK" }, 1),
  );
  const listings = selectTeamListings(tables);
  const size = (club: string) => CLUBS.find(({ name }) => name === club)!.players.length;
  expect(listings.map(({ team, playerCount }) => [team.name, playerCount])).toEqual([
    ["Manchester City", size("Manchester City")],
    ["örebro", 0],
    ["Wrexham", size("Wrexham")],
  ]);
  expect(searchTeams(listings, "OREB")).toEqual([listings[1]]);
  expect(searchTeams(listings, "mci")).toEqual([listings[0]]);
});

test("a team in the match cannot be removed", () => {
  const tables = emptyMatch();
  for (const { id } of tables.teams) {
    expect(() => removeTeam(tables, id)).toThrow("teams.error.teamInMatch");
  }
});

test.each(["defaultTeamId", "defaultPlayerId"] as const)(
  "removing a team takes its players and the %s with it",
  (field) => {
    const before = withClubs(["Arsenal"]);
    const { id, teamId } = before.players[0]!;
    const tables = after(
      before,
      (now) => changeSettings(now, { [field]: field === "defaultTeamId" ? teamId : id }),
      (now) => removeTeam(now, teamId),
    );
    expect(tables).toMatchObject({ teams: [], players: [] });
    expect(selectSettings(tables)).toEqual(selectSettings(freshInstall()));
  },
);

test("a deleted club comes back whole, unless it has been imported again", () => {
  const before = withClubs(["Arsenal"]);
  const removal = removeTeam(before, before.teams[0]!.id);
  const [removed, restore] = [after(before, () => removal), undoOf(before, removal)];
  expect(after(removed, restore)).toEqual(before);
  expect(() => restore(withClubs(["Arsenal"], removed))).toThrow("refusal.importedSince");
});
