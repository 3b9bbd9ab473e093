import { openSpoiled } from "./support/faults";
import { after, emptyMatch, member, sampleMatch } from "./support/matches";
import { expect, test } from "./support/test";

test("the default is a team, a player or nobody, and tagging credits it", async ({ analyst }) => {
  const tables = emptyMatch();
  await analyst.open(tables);
  await analyst.tap("open-settings", "default-setting", "default-away");
  await expect(analyst.find("default-setting")).toContainText("Croatia");
  await analyst.tap("default-setting", "default-none");
  await expect(analyst.find("default-setting")).toContainText("No default");
  await analyst.tap("default-setting", "player-home-10");
  await expect(analyst.find("default-setting")).toContainText("Kylian Mbappé");
  await analyst.tap("back", "tab-scouting", "cell-1-1");
  await expect
    .poll(async () => (await analyst.stored()).events)
    .toMatchObject([{ playerId: member(tables, "home", 10).id }]);
});

test("a player who has left the pitch is not offered as the default", async ({ analyst }) => {
  await analyst.open(sampleMatch());
  await analyst.tap("open-settings", "default-setting");
  await expect(analyst.find("player-home-15")).toBeVisible();
  await expect(analyst.find("player-home-13")).toBeHidden();
});

test.describe("on an Italian phone", () => {
  test.use({ locale: "it-IT" });

  test("the language is the device's until another is chosen", async ({ analyst }) => {
    await analyst.open(sampleMatch());
    await analyst.tap("open-settings");
    await expect(analyst.text(/^Lingua$/)).toBeVisible();
    await analyst.tap("language-es");
    await expect(analyst.text(/^Idioma$/)).toBeVisible();
    await analyst.restart();
    await expect(analyst.text(/15 de julio de 2018/)).toBeVisible();
    await analyst.tap("open-settings", "language-device");
    await expect(analyst.text(/^Lingua$/)).toBeVisible();
  });
});

test("Reset asks, then wipes the match and, if ticked, the teams", async ({ analyst }) => {
  const tables = after(sampleMatch(), ({ matchPlayers: [card] }) => ({
    matchPlayers: { put: [{ ...card!, rating: 8, judgment: "Calm" }] },
  }));
  await analyst.open(tables);
  await analyst.tap("open-settings", "reset-app");
  await expect(analyst.page.getByRole("dialog")).toContainText(/\d+ ratings?, \d+ judgments?/);
  await expect(analyst.page.getByRole("dialog")).toContainText(`${tables.events.length} events`);
  await analyst.tap("cancel");
  expect(await analyst.stored()).toEqual(tables);

  await analyst.tap("reset-app", "confirm");
  await expect(analyst.find("toast")).toContainText("The app has been reset.");
  expect(await analyst.stored()).toMatchObject({ matches: [], events: [], teams: tables.teams });

  await analyst.tap("toast-dismiss", "reset-teams", "reset-app");
  await expect(analyst.page.getByRole("dialog")).toContainText(
    `2 teams, ${tables.players.length} players`,
  );
  await analyst.tap("confirm", "toast-dismiss", "back");
  await expect(analyst.text("No match yet")).toBeVisible();
  expect(await analyst.stored()).toMatchObject({ teams: [], players: [], grids: tables.grids });
});

test("Reset says why it is refused while data is unreadable", async ({ analyst }) => {
  await openSpoiled(analyst, sampleMatch(), { events: "{" });
  await analyst.tap("continue-with-rest", "open-settings", "reset-app", "confirm");
  await expect(analyst.find("toast")).toContainText("needs data that cannot be read");
});

test("Export explains its lock, and the data and the font are credited", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-settings", "export");
  await expect(analyst.find("toast")).toContainText("Export is not in this version.");
  for (const words of ["model-translated", "CC BY-SA 4.0", "Wyscout", "SIL Open Font License"]) {
    await expect(analyst.text(words)).toBeVisible();
  }
});
