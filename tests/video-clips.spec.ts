import type { Analyst } from "./support/analyst";
import { makeClip, pickClip } from "./support/clip";
import { emptyMatch } from "./support/matches";
import { tagged } from "./support/tagged";
import { expect, test } from "./support/test";
import { attach, loaded, moveTo, picture, position, typeKickoff } from "./support/videoScreen";

const mbappe = { side: "home", number: 10, actionTypeId: "foul" } as const;
const match = () =>
  tagged(
    emptyMatch(),
    { ...mbappe, clockMs: 10_000 },
    { ...mbappe, side: "away", clockMs: 25_000 },
    { ...mbappe, clockMs: 40_000 },
    { ...mbappe, period: 2, clockMs: 60_000 },
    { ...mbappe, period: 2, clockMs: 200_000 },
  );

/** Notes where each seek from now on lands, in a file known by its length in seconds. */
function recordSeeks(analyst: Analyst) {
  return analyst.page.evaluateHandle(() => {
    const seeks: [number, number][] = [];
    const note = ({ target }: Event) => {
      const { duration, currentTime } = target as HTMLVideoElement;
      seeks.push([duration, currentTime]);
    };
    document.addEventListener("seeking", note, true);
    return seeks;
  });
}

test("four taps from Scouting, a player's clips play in order across two files, one begun late", async ({
  analyst,
  page,
}) => {
  await attach(analyst, 120, match());
  await pickClip(
    analyst,
    await makeClip(page, { seconds: 50, width: 160, height: 90 }),
    "video-add-file",
  );
  await expect(analyst.find("kickoff-2")).toBeChecked();
  await moveTo(analyst, 10, 120);
  await analyst.tap("kickoff-late");
  await analyst.type("frame-text", "48:00");
  await analyst.tap("time-as-match", "confirm");
  await expect(analyst.find("video-match-time")).toHaveText("2H 03:00");
  await analyst.tap(
    "toast-dismiss",
    "video-speed",
    "video-speed-2",
    "video-tab-markers",
    "clip-length",
  );
  await analyst.tap(
    "clip-afterMs-less",
    "clip-afterMs-less",
    "clip-beforeMs-less",
    "clip-beforeMs-less",
    "back",
  );

  await analyst.tap("tab-scouting");
  const seeks = await recordSeeks(analyst);
  await analyst.tap("tab-log", "filter-player", "player-home-10", "watch-these");
  await expect(analyst.find("clips-absent")).toHaveText("1 entry is not in the video.");
  await expect(analyst.find("clip-number")).toHaveText("3/3", { timeout: 20_000 });
  await expect.poll(() => position(analyst), { timeout: 20_000 }).toBeGreaterThanOrEqual(31);
  await expect(picture(analyst)).toHaveJSProperty("paused", true);
  // Rounded, so each is within half a second of its clip's start.
  const starts = (await seeks.jsonValue()).map(([file, at]) => [file, Math.round(at)]);
  expect(starts.slice(-3)).toEqual([
    [120, 67],
    [120, 97],
    [50, 27],
  ]);
});

test("clips are stepped through, corrected on the spot and watched full screen", async ({
  analyst,
}) => {
  await attach(analyst, 120, match());
  await analyst.tap("video-tab-markers", "video-speed", "video-speed-0.25", "filter-home");
  await expect(analyst.find("video-watch")).toHaveText(/Watch 2 clips/);
  await analyst.tap("video-watch", "clip-next", "video-full");
  await expect(analyst.find("clip-number")).toHaveText("2/2");
  await loaded(analyst);
  await expect(picture(analyst)).toHaveJSProperty("paused", false);
  await expect(picture(analyst)).toHaveJSProperty("playbackRate", 0.25);

  await analyst.tap("clip-previous", "video-step-forward");
  await expect(picture(analyst)).toHaveJSProperty("paused", true);
  const from = await position(analyst);
  await analyst.tap("video-step-forward", "video-step-forward", "video-step-back");
  await expect.poll(() => position(analyst)).toBeCloseTo(from + 0.1, 2);

  await analyst.tap("clip-edit");
  await analyst.type("entry-time", "0:20");
  await analyst.tap("confirm", "clip-previous");
  await expect.poll(() => position(analyst)).toBeGreaterThanOrEqual(75);
  await expect(analyst.find("clip-number")).toHaveText("1/2");
  await analyst.tap("back", "clip-stop");
  await expect(analyst.find("video-scrubber")).toBeVisible();
});

test("eight files are attached in one go and synced twice, and a starred clip plays across two", async ({
  analyst,
  page,
}) => {
  await analyst.open(
    tagged(
      emptyMatch(),
      { ...mbappe, clockMs: 658_000, starred: true },
      { ...mbappe, period: 2, clockMs: 1_700_000, starred: true },
    ),
  );
  const chapter = await makeClip(page, { seconds: 720, width: 160, height: 90 });
  const chapters = Array.from({ length: 8 }, (_, at) => ({
    ...chapter,
    name: `GX0${at + 1}.webm`,
  }));
  await analyst.tap("open-video");
  await pickClip(analyst, chapters);
  await typeKickoff(analyst, 1, "1:00");
  await expect(analyst.find("toast")).toContainText("01:00");
  await typeKickoff(analyst, 2, "49:00");
  await expect(analyst.find("toast")).toContainText("49:00");
  await analyst.tap("toast-dismiss", "video-tab-markers");
  await analyst.press(analyst.find("video-marker").filter({ hasText: "28:20" }));
  await expect(analyst.find("video-time")).toHaveText("77:20 / 96:00");
  await expect.poll(() => position(analyst)).toBe(320);

  await analyst.tap("video-speed", "video-speed-2", "back", "open-starred");
  await analyst.find("starred-line").first().fill("Nobody tracks the runner");
  const ends = await page.evaluateHandle(() => {
    const times: number[] = [];
    const note = ({ target }: Event) => times.push((target as HTMLVideoElement).currentTime);
    document.addEventListener("ended", note, true);
    return times;
  });
  await analyst.tap("starred-play");
  await expect(analyst.find("clip-line")).toHaveText("Nobody tracks the runner");
  await expect(analyst.find("clip-number")).toHaveText("2/2", { timeout: 60_000 });
  expect(await ends.jsonValue()).toEqual([720]);
  await expect(picture(analyst)).toHaveJSProperty("paused", false);
  await analyst.tap("clip-stop", "back", "open-video");
  await expect(analyst.find("video-match-time")).toHaveText("2H 28:20");
});
