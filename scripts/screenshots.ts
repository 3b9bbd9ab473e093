import { holdTimeAt } from "@/tests/support/clock";
import { changeMatch } from "@/rules/core/currentMatch";
import type { Analyst } from "@/tests/support/analyst";
import { after, KICKOFF, sampleMatch } from "@/tests/support/matches";
import { test } from "@/tests/support/test";
import { shifted, Thumb } from "@/tests/support/thumb";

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

/** The sample as it stood just before France's fourth goal. */
function inThe65thMinute() {
  const clockMs = 19 * 60_000 + 15_000;
  const tables = sampleMatch();
  const soFar = <T extends { period: number; clockMs: number }>(entries: readonly T[]) =>
    entries.filter((entry) => entry.period === 1 || entry.clockMs < clockMs);
  const { events, substitutions, bookings } = tables;
  return after(
    {
      ...tables,
      events: soFar(events),
      substitutions: soFar(substitutions),
      bookings: soFar(bookings),
    },
    (now) => changeMatch(now, { status: "live", isSample: false, clockMs, runningSince: KICKOFF }),
  );
}

test("tagging", async ({ analyst, page }) => {
  await holdTimeAt(page, KICKOFF);
  await analyst.scout(inThe65thMinute());
  const thumb = await Thumb.of(analyst);
  const slide = async () => {
    await thumb.down(await analyst.pointOn("player-home-21"));
    await thumb.moveTo(await analyst.pointOn("pitch", 0.35, 0.8));
  };
  const flick = async () => {
    await thumb.up();
    await thumb.moveTo(shifted(await thumb.down(await analyst.pointOn("cell-3-1")), 0, -40));
  };
  await strip(analyst, "tagging", [], ["follow-toggle"], slide, flick);
});

test("around the match", async ({ analyst }) => {
  await analyst.open(sampleMatch());
  const pitch = ["view-pitch", "map-team-away", "map-shots"];
  await strip(
    analyst,
    "screens",
    [],
    ["open-lineup", "open-pitch"],
    ["back", "back", "tab-statistics"],
    pitch,
  );
});
