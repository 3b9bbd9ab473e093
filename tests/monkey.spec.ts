// To hunt with other seeds: MONKEY_SEEDS=2,3,4 npx playwright test monkey --project screens
import type { Tables } from "@/rules/core/model";
import { Analyst } from "./support/analyst";
import { makeClip } from "./support/clip";
import { holdTimeAt, running } from "./support/clock";
import { inFollow } from "./support/follow";
import { after, KICKOFF, sampleMatch } from "./support/matches";
import { Monkey } from "./support/monkey";
import { expect, test } from "./support/test";
import { videoFile, withVideo } from "./support/video";
import { wholePhone } from "./support/wholePhone";

const SEEDS = (process.env.MONKEY_SEEDS ?? "1").split(",").map(Number);

/** The taps from Home to where the monkey is let loose, what must show there, and its moves. */
type Leg = [taps: string[], shows: string, moves: number];

/** A browser loses its video file at each start. */
const TO_VIDEO = ["open-video", "video-reattach"];

const filmed = () => withVideo(sampleMatch(), { files: [videoFile(1, { durationMs: 90_000 })] });

/** Only a first leg counts on the phone's data: the later ones get what the monkey has left. */
const OUTINGS: Record<string, [phone: () => Tables | undefined, ...Leg[]]> = {
  "tags a match": [
    () => running(wholePhone(40), { clockMs: 600_000 }),
    [["tab-scouting"], "action-grid", 100],
    [["tab-log"], "log-count", 50],
    [["tab-scouting"], "action-grid", 60],
  ],
  "follows the ball": [
    () => running(inFollow(), { clockMs: 600_000 }),
    [["tab-scouting"], "shirts", 90],
    [["tab-scouting", "period", "open-start-times"], "began-1", 25],
    [["tab-log", "open-history"], "back", 10],
  ],
  "stars its moves": [
    () =>
      after(sampleMatch(), ({ events }) => ({
        events: { put: events.map((event) => ({ ...event, starred: true })) },
      })),
    [["open-starred"], "back", 15],
    [["tab-statistics", "view-pitch", "map-subject", "map-moves"], "map-subject", 25],
  ],
  "reviews a match": [
    sampleMatch,
    [["tab-statistics"], "view-summary", 55],
    [["open-lineup"], "open-pitch", 40],
    [["open-patterns", "new-pattern"], "board", 35],
  ],
  "watches a match": [
    filmed,
    [TO_VIDEO, "video-picture", 40],
    [["open-library"], "add-action", 45],
  ],
  "tags a video": [
    filmed,
    [[...TO_VIDEO, "video-scout"], "action-grid", 45],
    [["open-grids"], "add-grid", 45],
  ],
  "starts afresh": [
    () => undefined,
    [["create-match"], "home-team", 35],
    [["open-teams"], "add-team", 45],
    [["open-settings"], "reset-app", 20],
  ],
};

for (const seed of SEEDS) {
  for (const [name, [phone, ...legs]] of Object.entries(OUTINGS)) {
    test(`a monkey ${name} and breaks nothing (seed ${seed})`, async ({ analyst, page }) => {
      test.slow();
      const monkey = new Monkey(analyst, seed);
      page.on("pageerror", (error) => monkey.moves.push(`uncaught: ${error.message}`));
      await holdTimeAt(page, KICKOFF);
      await analyst.open(phone());
      const clip = await makeClip(page, { seconds: 90, width: 160, height: 90 });
      // A restart may overtake the picker.
      page.on("filechooser", (chooser) => void chooser.setFiles(clip).catch(() => undefined));
      try {
        for (const [at, [taps, shows, moves]] of legs.entries()) {
          const { matches } = await analyst.stored();
          if (at > 0 && matches.length === 0) await analyst.tap("load-sample");
          await analyst.tap(...taps);
          await expect(analyst.find(shows)).toBeVisible();
          await monkey.roam(taps, shows, moves);
          expect(monkey.moves.filter((move) => move.startsWith("uncaught"))).toEqual([]);
        }
      } catch (error) {
        console.log(`Seed ${seed}, last moves:\n${monkey.moves.slice(-30).join("\n")}`);
        throw error;
      }
    });
  }
}

test("a seed gives the same moves on a quick phone and on a slow one", async ({ browser }) => {
  test.skip(!process.env.MONKEY_SEEDS, "It checks the monkey itself, so it runs only in a hunt.");
  test.slow();
  const phone = running(wholePhone(40), { clockMs: 600_000 });
  async function movesAt(rate: number) {
    const analyst = new Analyst(await browser.newPage());
    const device = await analyst.page.context().newCDPSession(analyst.page);
    await holdTimeAt(analyst.page, KICKOFF);
    await analyst.open(phone);
    await analyst.tap("tab-scouting");
    await device.send("Emulation.setCPUThrottlingRate", { rate });
    const monkey = new Monkey(analyst, 3);
    await monkey.roam(["tab-scouting"], "action-grid", 40);
    await analyst.page.close();
    return monkey.moves;
  }
  expect(await movesAt(3)).toEqual(await movesAt(1));
});
