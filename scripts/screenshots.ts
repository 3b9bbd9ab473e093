import type { Analyst } from "@/tests/support/analyst";
import { holdTimeAt } from "@/tests/support/clock";
import { KICKOFF } from "@/tests/support/matches";
import { test } from "@/tests/support/test";
import { Thumb } from "@/tests/support/thumb";
import { madeUpMatch } from "./madeUpMatch";

test.use({ deviceScaleFactor: 1.25 });

/** Saves a row of screens, each reached by its taps or gestures from the one before. */
async function strip(
  analyst: Analyst,
  name: string,
  ...screens: (string[] | (() => Promise<unknown>))[]
) {
  const { page } = analyst;
  const pictures = [];
  for (const reach of screens) {
    await (Array.isArray(reach) ? analyst.tap(...reach) : reach());
    await page.waitForTimeout(500);
    pictures.push(
      `<img width="390" src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`,
    );
  }
  await page.setViewportSize({ width: screens.length * 406 + 16, height: 876 });
  await page.goto("about:blank");
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <style>body { display: flex; gap: 16px; margin: 16px; background: #e5e7eb } img { border-radius: 20px }</style>
    ${pictures.join("")}`);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

const SEED = 5;

test.beforeEach(async ({ analyst, page }) => {
  await holdTimeAt(page, KICKOFF);
  await analyst.open(madeUpMatch(SEED));
});

test("tagging", async ({ analyst }) => {
  const thumb = await Thumb.of(analyst);
  const slide = async () => {
    await thumb.down(await analyst.pointOn("player-home-10"));
    await thumb.moveTo(await analyst.pointOn("shirts", 0.8, 0.75));
  };
  const shot = async () => {
    await thumb.up();
    await analyst.tap("cell-1-1");
  };
  const oneTeam = [
    "sheet-discard",
    "toast-dismiss",
    "follow-menu",
    "follow-home",
    "team-only-away",
  ];
  await strip(
    analyst,
    "tagging",
    ["tab-scouting", "player-home-6", "player-home-7"],
    slide,
    shot,
    oneTeam,
  );
});

test("around the match", async ({ analyst }) => {
  const moves = ["view-pitch", "map-subject", "map-moves"];
  await strip(analyst, "screens", [], ["tab-statistics"], moves, ["view-players"]);
});
