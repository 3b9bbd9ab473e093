import type { Side, Tables } from "@/rules/core/model";
import type { Analyst } from "./support/analyst";
import { rollingMatch } from "./support/loggedMatch";
import { emptyMatch, sampleMatch } from "./support/matches";
import { syncedVideo } from "./support/syncedVideo";
import { tagged } from "./support/tagged";
import { expect, test } from "./support/test";

const touch = (side: Side, number: number, second: number, x: number, y = 0.5) => ({
  side,
  number,
  clockMs: second * 1000,
  actionTypeId: "reception",
  x,
  y,
});

/** France score after Modrić's loss, lose the ball twice, head a corner wide, and shoot in open play. */
const followed = tagged(
  rollingMatch([1, 13, 15]),
  touch("away", 7, 1, 0.7),
  touch("away", 10, 3, 0.5),
  touch("home", 13, 5, 0.5, 0.2),
  touch("home", 7, 8, 0.7, 0.3),
  { ...touch("home", 10, 11, 0.9), actionTypeId: "shot", adjective: "goal" },
  touch("home", 4, 30, 0.1, 0.9),
  touch("away", 17, 33, 0.2),
  touch("away", 4, 35, 0.2),
  touch("home", 6, 50, 0.6),
  touch("away", 7, 52, 0.6),
  { ...touch("home", 7, 70, 1, 0), actionTypeId: "corner" },
  { ...touch("home", 4, 73, 0.95), actionTypeId: "shot", adjective: "offTarget" },
  touch("home", 15, 100, 0.4),
  touch("home", 6, 102, 0.5, 0.8),
  touch("home", 15, 104, 0.6),
  { ...touch("home", 9, 106, 0.8), actionTypeId: "shot", adjective: "onTarget" },
);

async function openPitch(analyst: Analyst, tables: Tables) {
  await analyst.open(tables);
  await analyst.tap("tab-statistics", "view-pitch");
}

const moveRow = (analyst: Analyst, text: string) =>
  analyst.find("move-row").filter({ hasText: text });

test("Moves lists each shot with its origin, draws its move, and stars it", async ({
  analyst,
  page,
}) => {
  await openPitch(analyst, { ...followed, videos: [syncedVideo(followed.matches[0]!.id)] });
  await analyst.tap("map-subject", "map-moves");
  expect(await analyst.find("move-map").boundingBox()).toMatchObject({
    x: 0,
    width: page.viewportSize()!.width,
  });
  await expect(moveRow(analyst, "Mbappé · goal")).toContainText(
    /After a loss by CRO 10 Modrić · xG.0\.\d\d\sKanté → Griezmann → Mbappé/,
  );
  await expect(analyst.find("pitch-shirt")).toHaveText(["10", "13", "7", "10"]);
  await expect(moveRow(analyst, "Giroud")).toContainText("Open play");
  await analyst.press(moveRow(analyst, "Corner"));
  await expect(analyst.find("pitch-shirt")).toHaveText(["7", "4"]);
  await expect(page.getByTestId("move-shot"), "off target").toHaveCount(0);

  await expect(analyst.find("origin-setPiece")).toHaveText("Set pieces 1");
  await analyst.tap("origin-setPiece", "entry-star");
  await expect.poll(async () => (await analyst.stored()).events[11]?.starred).toBe(true);
  await analyst.tap("move-clip", "back", "tab-log");
  await expect(analyst.find("log-row")).toHaveText([/off target.*Varane/]);
});

test("the map shows passes with their ends, balls won, and one eleven's links at a time", async ({
  analyst,
  page,
}) => {
  await openPitch(analyst, followed);
  await expect(analyst.find("zone-2-2")).toHaveText("2");
  await analyst.tap("map-marks");
  await expect(page.getByTestId("mark-arrows")).toHaveAttribute("d", /^(M[^M]+){15}$/);
  await analyst.tap("map-links");
  await expect(analyst.find("map-linked")).toHaveText("Accurate passes with a link: 5 of 5");
  await expect(analyst.find("pitch-shirt")).toHaveText(["6", "7", "9", "10", "15"]);
  await analyst.tap("eleven-earlier");
  await expect(analyst.find("pitch-shirt")).toContainText(["13"]);
  await expect(analyst.find("pitch-shirt").filter({ hasText: "15" })).toHaveCount(0);
  await analyst.tap("link-13-7", "list-these");
  await expect(analyst.find("log-row")).toHaveText([/Kanté/]);

  await analyst.tap("tab-statistics", "map-subject", "map-ballsWon");
  await expect(analyst.find("zone-2-1")).toHaveText("1");
  await analyst.tap(
    "map-player",
    "player-home-15",
    "map-subject",
    "map-action",
    "subject-Pass:accurate",
  );
  await expect(analyst.find("map-subject")).toContainText("Pass · accurate");
  await expect(analyst.find("map-caption")).toContainText("2 events");
});

test("Map from the losses in the own third shows only those, until that is taken away", async ({
  analyst,
}) => {
  await analyst.open(followed);
  await analyst.tap("tab-statistics", "summary-home-ownLosses", "map-these");
  await expect(analyst.find("map-caption")).toContainText("1 event,");
  await expect(analyst.find(/^zone-/)).toHaveText(["0", "0", "1"]);
  await analyst.tap("map-zone");
  await expect(analyst.find("map-caption")).toContainText("2 events,");
  await expect(analyst.find(/^zone-/)).toHaveCount(9);
});

test("marks stand apart, tell the teams and an own goal, and open their events", async ({
  analyst,
  page,
}) => {
  const match = emptyMatch();
  const spot = { x: 0.9, y: 0.5 };
  await openPitch(
    analyst,
    tagged(
      { ...match, teams: match.teams.map((team) => ({ ...team, color: "#FFFFFF" })) },
      { side: "home", number: 10, adjective: "onTarget", ...spot },
      { side: "home", number: 7, adjective: "goal", ...spot },
      { side: "away", number: 17, actionTypeId: "ownGoal", x: 0.95, y: 0.2 },
      { side: "away", actionTypeId: "penalty", adjective: "saved", x: 0.1, y: 0.5 },
      { side: "away", adjective: "goal" },
    ),
  );
  await analyst.tap("map-team", "map-team-both", "map-subject", "map-events");
  await expect(analyst.find("map-caption")).toContainText("5 events, 1 with no place");
  await expect(analyst.find("mark-key-away")).toContainText("Own goal");
  await expect(page.getByTestId("marks-away-goal")).toHaveCount(0);
  await expect(analyst.find("marks-home-success")).toHaveAttribute("fill", "#FFFFFF");
  await expect(analyst.find("marks-away-success")).toHaveAttribute("fill", "#000000");
  await analyst.tapAt(await analyst.pointOn("marks-home-goal"));
  await analyst.tap("list-these");
  await expect(analyst.find("log-row")).toHaveText([/Griezmann/]);
});

test("what the record does not support is not drawn, and says how to get it", async ({
  analyst,
}) => {
  await openPitch(analyst, sampleMatch());
  await expect(analyst.find("shot-map")).toBeVisible();
  await analyst.tap("map-subject");
  await expect(analyst.find("map-passes")).toHaveText("Passes · not tagged");
  await analyst.tap("map-passes");
  await expect(analyst.find("map-empty")).toContainText(/not tagged.*The sample has only/);
  await expect(analyst.find(/^zone-/)).toHaveCount(0);
  await analyst.tap("map-subject", "map-moves");
  await expect(moveRow(analyst, "Penalty")).toBeVisible();
  await expect(analyst.text("Open play")).toHaveCount(0);
  await expect(analyst.find("move-clip"), "there is no video").toHaveCount(0);
});
