import type { Analyst } from "./support/analyst";
import {
  addTeam,
  chooseTeams,
  countTaps,
  ELEVEN,
  kickOff,
  pickStarters,
  setUpClubs,
} from "./support/kickoff";
import { withClubs } from "./support/league";
import { emptyMatch, KICKOFF, longMatch, sampleMatch } from "./support/matches";
import { expect, test } from "./support/test";

const errors = (analyst: Analyst) => analyst.page.getByRole("alert").filter({ visible: true });
const twoClubs = () => withClubs(["Arsenal", "Chelsea"]);

test("two imported clubs kick off within 45 taps, and their next match within 12", async ({
  analyst,
}) => {
  await analyst.open();
  const taps = await countTaps(analyst);
  await setUpClubs(analyst);
  await expect(analyst.find("starters-home")).toHaveText("11/11");
  await expect(analyst.find("starters-away")).toHaveText("11/11");
  await analyst.tap("save-formation", "confirm");
  await kickOff(analyst);
  await expect(analyst.find("clock")).not.toHaveText("00:00");
  const first = await analyst.stored();
  const firstTaps = await taps();
  expect(firstTaps).toBeGreaterThan(22);
  expect(firstTaps).toBeLessThanOrEqual(45);

  await analyst.tap("tab-home", "create-match");
  await chooseTeams(analyst, "Chelsea", "Arsenal");
  await analyst.tap("confirm");
  await analyst.answer("confirm");
  await kickOff(analyst);
  await expect(analyst.find("score")).toHaveText("CHE 0–0 ARS");
  await expect(analyst.find("clock")).not.toHaveText("00:00");
  expect(await taps()).toBeLessThanOrEqual(12);
  const statuses = ({ matchPlayers }: typeof first) =>
    Object.fromEntries(matchPlayers.map(({ id, status }) => [id, status]));
  const second = await analyst.stored();
  expect(second.matches[0]!.id).not.toBe(first.matches[0]!.id);
  expect(statuses(second)).toEqual(statuses(first));
});

test("a match is set up and tagged with no bundled data", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("create-match");
  await analyst.type("competition", "  Sunday   league ");
  await analyst.type("period-length", " 030 min");
  await addTeam(analyst, "home", "Reds", "RED");
  await addTeam(analyst, "away", "Blues", "BLU");
  await analyst.tap("confirm");
  await pickStarters(analyst, "home", ELEVEN);
  await kickOff(analyst);
  await analyst.tap("cell-1-1", "adjective-goal", "player-home-9");
  await analyst.tapPitch(0.9, 0.5);
  await expect(analyst.find("score")).toHaveText("RED 1–0 BLU");
  const { teams, matches } = await analyst.stored();
  expect(teams.map(({ source }) => source)).toEqual(["user", "user"]);
  expect(matches).toMatchObject([{ competition: "Sunday league", periodLengthMin: 30 }]);
});

test("acceptance 10: Replacing the match", async ({ analyst }) => {
  const before = withClubs(["Arsenal", "Chelsea"], sampleMatch());
  await analyst.open(before);
  await analyst.tap("create-match");
  await chooseTeams(analyst, "Arsenal", "Chelsea");
  await analyst.tap("confirm");
  await expect(analyst.text(`This deletes ${before.events.length} events`)).toBeVisible();
  await analyst.answer("cancel");
  expect(await analyst.stored()).toEqual(before);

  await analyst.tap("confirm");
  await analyst.answer("confirm");
  await expect(analyst.find("starters-home")).toHaveText("0/11");
  await analyst.tap("back");
  await expect(analyst.find("match-card")).toContainText("Arsenal 0–0 Chelsea");
  await analyst.restart();
  expect(await analyst.stored()).toMatchObject({
    matches: [{ status: "setup", isSample: false, periodLengthMin: 45 }],
    events: [],
    substitutions: [],
    bookings: [],
    teams: before.teams,
    players: before.players,
  });
});

test("bad input is explained under its field, and stays as typed", async ({ analyst }) => {
  await analyst.open(twoClubs());
  await analyst.tap("create-match", "confirm");
  await expect(errors(analyst)).toHaveText(["Choose a team.", "Choose a team."]);
  await chooseTeams(analyst, "Arsenal", "Arsenal");
  await expect(errors(analyst)).toHaveText([/must differ/]);
  await analyst.type("competition", "x".repeat(61));
  await analyst.type("period-length", "0");
  await analyst.tap("confirm");
  await expect(errors(analyst)).toHaveText([/must differ/, /at most 60/, /from 1 to 120/]);
  await analyst.tap("home-team", "pick-Chelsea");
  await expect(errors(analyst)).toHaveText([/at most 60/, /from 1 to 120/]);
  await expect(analyst.find("period-length")).toHaveValue("0");
  expect((await analyst.stored()).matches).toEqual([]);
});

test("leaving asks only if something was entered, and keeps the match", async ({ analyst }) => {
  const before = longMatch(3);
  await analyst.open(before);
  await analyst.tap("create-match");
  await expect(analyst.find("home-team")).toContainText("France");
  await analyst.tap("back", "create-match", "home-team", "pick-Croatia", "back");
  await analyst.answer("cancel");
  await expect(analyst.find("home-team")).toContainText("Croatia");
  await analyst.tap("back");
  await analyst.answer("confirm");
  await expect(analyst.find("match-card")).toBeVisible();
  expect(await analyst.stored()).toEqual(before);
});

test("two quick taps create one match, with no question", async ({ analyst }) => {
  await analyst.open(twoClubs());
  await analyst.tap("create-match");
  await chooseTeams(analyst, "Arsenal", "Chelsea");
  await analyst.find("confirm").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(analyst.find("to-scouting")).toBeVisible();
  await expect(analyst.page.getByRole("dialog")).toHaveCount(0);
  expect((await analyst.stored()).matches).toHaveLength(1);
});

test("among 44 teams one is found by search, and a new one comes first", async ({ analyst }) => {
  await analyst.open(withClubs());
  await analyst.tap("create-match", "home-team");
  await analyst.type("team-search", " WOLVER ");
  await analyst.press(analyst.page.getByTestId(/^pick-Wolverhampton/));
  await addTeam(analyst, "away", "Youth team", "YTH");
  await expect(analyst.find("home-team")).toContainText("Wolverhampton");
  await expect(analyst.find("away-team")).toContainText("Youth team");
});

test("date, competition and length change later, and nothing else does", async ({ analyst }) => {
  const before = sampleMatch();
  await analyst.open(before);
  await analyst.tap("edit-match", "match-date", "calendar-nextYear", "calendar-previousMonth");
  await analyst.tap("day-2019-06-01");
  await analyst.type("competition", "Friendly");
  await analyst.type("period-length", "40");
  await analyst.tap("confirm");
  await expect(analyst.find("match-card")).toContainText("Friendly · 1 June 2019");
  const changed = {
    date: "2019-06-01",
    competition: "Friendly",
    periodLengthMin: 40,
    extraLengthMin: 13,
  };
  await expect(analyst.find("toast")).toContainText(/\d+ entries now show another minute/);
  expect(await analyst.stored()).toEqual({
    ...before,
    matches: [{ ...before.matches[0], ...changed }],
  });
});

for (const [timezoneId, today] of [
  ["Pacific/Kiritimati", "11 October 2026"],
  ["Pacific/Pago_Pago", "10 October 2026"],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("the date starts at the local day, and is the day that was tapped", async ({
      analyst,
    }) => {
      await analyst.page.clock.install({ time: KICKOFF });
      await analyst.open(twoClubs());
      await analyst.tap("create-match");
      await expect(analyst.find("match-date")).toContainText(today);
      await chooseTeams(analyst, "Arsenal", "Chelsea");
      await analyst.tap("match-date", "calendar-nextMonth", "day-2026-11-01", "match-date");
      await expect(analyst.find("day-2026-11-01")).toBeChecked();
      await expect(analyst.find("day-2026-11-01")).toHaveText("1");
      await analyst.tap("confirm");
      await analyst.find("to-scouting").waitFor();
      await analyst.tap("back");
      await expect(analyst.find("match-card")).toContainText("1 November 2026");
      expect((await analyst.stored()).matches).toMatchObject([{ date: "2026-11-01" }]);
    });
  });
}

test.describe("in Spanish", () => {
  test.use({ locale: "es-ES" });

  test("the calendar speaks the app's language", async ({ analyst }) => {
    await analyst.open(emptyMatch());
    await analyst.tap("edit-match", "match-date");
    await expect(analyst.text("julio 2018")).toBeVisible();
    await expect(analyst.text("mié")).toBeVisible();
    await expect(analyst.find("day-2018-07-15")).toHaveAccessibleName("15 de julio de 2018");
  });
});
