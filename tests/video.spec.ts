import { startClock } from "@/rules/clock/clock";
import { changeMatch } from "@/rules/core/currentMatch";
import { formatClock } from "@/rules/core/time";
import { makeClip, pickClip } from "@/tests/support/clip";
import { after, emptyMatch, longMatch } from "@/tests/support/matches";
import { expect, test } from "@/tests/support/test";
import { kickoff } from "@/tests/support/video";
import {
  attach,
  loaded,
  moveTo,
  picture,
  position,
  tagAt,
  times,
  typeKickoff,
} from "@/tests/support/videoScreen";

test("acceptance 9: Video sync", async ({ analyst }) => {
  await attach(analyst);
  await analyst.tap("video-scout");
  await tagAt(analyst, 90);
  await expect(analyst.find("clock")).toHaveText("00:30");
  await expect(analyst.find("recent-1")).toContainText("00:30");

  await moveTo(analyst, 200);
  await analyst.tap("back", "video-tab-markers");
  await expect.poll(() => position(analyst)).toBe(200);
  await analyst.tap("video-marker");
  await expect.poll(() => position(analyst)).toBe(90);

  await moveTo(analyst, 10);
  const marker = await analyst.pointOn("video-scrubber", 93 / 240);
  await analyst.page.touchscreen.tap(marker.x, marker.y);
  await expect.poll(() => position(analyst)).toBe(90);
});

test("a typed kickoff is saved on the way to Scout, and correcting it keeps each tag's frame", async ({
  analyst,
}) => {
  await analyst.open(longMatch(1));
  const clip = await makeClip(analyst.page, { seconds: 120, width: 160, height: 90 });
  await analyst.tap("open-video");
  await pickClip(analyst, clip);
  await analyst.tap("video-scout");
  await expect(analyst.find("kickoff-question")).toContainText("First half");
  await analyst.tap("kickoff-other");
  await analyst.type("kickoff-text", "60");
  await analyst.tap("video-scout");
  await expect(analyst.find("cell-1-1")).toBeVisible();
  await tagAt(analyst, 90);
  const tagged = [
    [1, 0],
    [1, 30_000],
  ];
  expect(await times(analyst)).toEqual(tagged);

  await analyst.tap("back", "video-tab-kickoffs");
  await typeKickoff(analyst, 1, "70");
  await expect(analyst.text("Move 1 entry with the kickoff?")).toBeVisible();
  await analyst.answer("confirm");
  await expect
    .poll(() => times(analyst))
    .toEqual([
      [1, 0],
      [1, 20_000],
    ]);
  await analyst.tap("toast-action");
  await expect.poll(() => times(analyst)).toEqual(tagged);
  await expect(analyst.find("kickoff-text")).toHaveValue("01:00");
});

test("each half's markers seek by its own kickoff, and the match clock never moves", async ({
  analyst,
}) => {
  const tables = emptyMatch();
  await attach(analyst, 240, tables);
  await analyst.tap("video-scout");
  await tagAt(analyst, 20);
  await tagAt(analyst, 90.4);

  await analyst.tap("period", "period-2", "quick-booking");
  await expect(analyst.find("toast")).toContainText("Second half: set its kickoff");
  await moveTo(analyst, 150);
  await analyst.tap("kickoff-here", "toast-dismiss");
  await tagAt(analyst, 162.25);
  expect(await times(analyst)).toEqual([
    [1, 0],
    [1, 30_400],
    [2, 12_250],
  ]);

  await analyst.tap("period", "period-1");
  await expect.poll(() => position(analyst)).toBe(60);
  await analyst.tap("back", "video-tab-markers");
  await analyst.press(analyst.find("video-marker").filter({ hasText: "00:12" }));
  await expect.poll(() => position(analyst)).toBeCloseTo(162.25, 3);
  await analyst.press(analyst.find("video-marker").filter({ hasText: "00:30" }));
  await expect.poll(() => position(analyst)).toBeCloseTo(90.4, 3);
  expect((await analyst.stored()).matches).toEqual(tables.matches);
});

test("the clock takes its time from playback, and asks for a kickoff well past the period's end", async ({
  analyst,
}) => {
  const tables = after(emptyMatch(), (now) => changeMatch(now, { periodLengthMin: 1 }));
  await attach(analyst, 240, tables);
  await analyst.tap("video-scout");
  await moveTo(analyst, 133);
  await expect(analyst.find("cell-1-1")).toBeVisible();
  await analyst.tap("video-toggle");
  await expect(analyst.find("kickoff-question")).toContainText("Second half");
  await expect(analyst.find("cell-1-1")).toHaveCount(0);
  await expect(picture(analyst)).toHaveJSProperty("paused", true);
  await analyst.tap("kickoff-dismiss");
  await tagAt(analyst, 150);
  expect(await times(analyst)).toEqual([[1, 90_000]]);

  // The break had been cut out, so that tag belongs to the second half.
  await analyst.tap("back", "video-tab-kickoffs");
  await typeKickoff(analyst, 2, "2:20");
  await expect(analyst.text("Second half: move 1 entry here?")).toBeVisible();
  await analyst.answer("confirm");
  await expect.poll(() => times(analyst)).toEqual([[2, 10_000]]);
});

test("playback redraws only the clock and the playhead, and a tap low on the picture pauses it", async ({
  analyst,
}) => {
  await attach(analyst, 120);
  await analyst.tap("video-scout");
  await moveTo(analyst, 60);
  await analyst.tap("video-toggle");
  await expect(analyst.find("clock")).not.toHaveText("00:00");
  const changes = await analyst.page.evaluateHandle(() => {
    const seen: string[] = [];
    const moving = "[data-testid=clock], [data-testid=minute], [role=slider]";
    const observer = new MutationObserver((records) => {
      for (const { target } of records) {
        const element = target instanceof Element ? target : target.parentElement;
        if (element && !element.closest(moving)) seen.push(element.outerHTML.slice(0, 200));
      }
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return seen;
  });
  await expect(analyst.find("clock")).not.toHaveText(await analyst.find("clock").innerText());
  expect(await changes.jsonValue()).toEqual([]);

  await analyst.tapAt(await analyst.pointOn("video-picture", 0.9, 0.95));
  await expect(picture(analyst)).toHaveJSProperty("paused", true);
  expect(await position(analyst)).toBeLessThan(100);
});

test("while the match clock runs it asks first, and leaves it running", async ({ analyst }) => {
  const tables = after(emptyMatch(), (now) => startClock(now, Date.now()));
  await attach(analyst, 120, tables);
  await analyst.tap("video-scout", "cancel", "video-scout");
  await analyst.answer("confirm");
  await tagAt(analyst, 75);
  expect(await times(analyst)).toEqual([[1, 15_000]]);
  expect((await analyst.stored()).matches).toEqual(tables.matches);
});

test("any of 1,500 events can be picked", async ({ analyst }) => {
  const tables = longMatch(1500);
  await attach(analyst, 6000, tables);
  await analyst.tap("video-tab-markers");
  const [from, to] = [0.1, 0.3].map((x) => analyst.pointOn("video-scrubber", x));
  const [start, end] = [await from!, await to!];
  await analyst.drag([start, { x: start.x + 30, y: start.y }, { x: end.x - 1, y: end.y }, end]);
  await expect.poll(() => position(analyst)).toBeCloseTo(1800, -2);

  const clockMs = (await position(analyst)) * 1000 - 60_000;
  const next = tables.events.find((event) => event.clockMs > clockMs)!;
  const row = analyst.find("video-marker").filter({ hasText: formatClock(next.clockMs) });
  await expect(row).toBeInViewport();
  await analyst.press(row);
  await expect.poll(() => position(analyst)).toBeCloseTo(60 + next.clockMs / 1000, 3);
});

test("a marker asks for its period's kickoff, or says that it is past the end", async ({
  analyst,
}) => {
  await attach(analyst, 120, longMatch(4));
  await analyst.tap("video-tab-markers");
  await expect(analyst.find("clips-absent")).toHaveText("3 entries are not in the video.");
  await analyst.press(analyst.find("video-marker").filter({ hasText: "Not in the video" }));
  await expect(analyst.find("toast")).toContainText("it shows this period up to 01:00");
  await analyst.tap("toast-dismiss");
  await analyst.press(analyst.find("video-marker").filter({ hasText: "Not synced" }).first());
  await expect(analyst.find("kickoff-2")).toBeChecked();
  expect(await position(analyst)).toBe(0);
});

test("a bad kickoff is explained, and nothing is lost", async ({ analyst }) => {
  await attach(analyst, 120);
  for (const [typed, message] of [
    ["5:00", "The video ends at 02:00"],
    ["0:30", "after the previous one, at 01:00"],
    ["soon", "minutes and seconds"],
  ] as const) {
    await typeKickoff(analyst, 2, typed);
    await expect(analyst.text(message)).toBeVisible();
    await expect(analyst.find("kickoff-text")).toHaveValue(typed);
  }
  expect((await analyst.stored()).videos[0]?.syncs).toEqual([kickoff(1, 60_000)]);
});

test("a missing video is reattached with its kickoffs and position, and a bad file changes nothing", async ({
  analyst,
}) => {
  const clip = await attach(analyst, 120);
  await typeKickoff(analyst, 2, "1:40");
  await expect(analyst.find("toast")).toContainText("01:40");
  await moveTo(analyst, 77);
  await analyst.tap("back");
  await expect.poll(async () => (await analyst.stored()).videos[0]?.leftAt?.atMs).toBe(77_000);
  await analyst.restart();
  await analyst.tap("open-video");
  await expect(analyst.text("Video unavailable – reattach")).toBeVisible();

  const buffer = Buffer.from("not a video");
  for (const [file, message] of [
    [{ ...clip, buffer }, "cannot be played"],
    [{ name: "notes.txt", mimeType: "text/plain", buffer }, "could not be attached"],
    [await makeClip(analyst.page, { seconds: 5 }), "ends at 00:05"],
  ] as const) {
    await pickClip(analyst, file, "video-reattach");
    await expect(analyst.find("video-problem")).toContainText(message);
  }
  await pickClip(analyst, clip, "video-reattach");
  await loaded(analyst);
  await expect.poll(() => position(analyst)).toBe(77);
  expect((await analyst.stored()).videos).toMatchObject([
    { syncs: [kickoff(1, 60_000), kickoff(2, 100_000)] },
  ]);
});

test("the full grid keeps its touch targets beside the video, either way up", async ({
  analyst,
}) => {
  await attach(analyst, 120);
  await analyst.tap("video-scout", "grid-switcher", "grid-Full");
  for (const [width, height, least] of [
    [360, 740, 280],
    [740, 360, 170],
  ] as const) {
    await analyst.page.setViewportSize({ width, height });
    await expect(analyst.find("cell-4-7")).toBeInViewport({ ratio: 1 });
    const cell = (await analyst.find("cell-4-7").boundingBox())!;
    expect(Math.min(cell.width, cell.height)).toBeGreaterThanOrEqual(44);
    await expect(analyst.find("video-options")).toBeInViewport({ ratio: 1 });
    expect((await analyst.find("video-picture").boundingBox())!.width).toBeGreaterThan(least);
  }
});

test("with no match, it says what to do", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-video");
  await expect(analyst.text("Create a match or load the sample on Home.")).toBeVisible();
});

test("in quarters each is synced by its name, and Continue tagging returns to the frame", async ({
  analyst,
}) => {
  const quarters = { playedIn: "quarters", periodLengthMin: 20 } as const;
  await attach(
    analyst,
    240,
    after(emptyMatch(), (now) => changeMatch(now, quarters)),
  );
  await typeKickoff(analyst, 3, "2:00");
  await expect(analyst.find("toast")).toContainText("Third quarter: kickoff is at 02:00");
  await analyst.tap("toast-dismiss", "video-scout");
  await tagAt(analyst, 190);
  await analyst.tap("back");
  await expect(analyst.find("video-marker")).toContainText("42′");
  await expect(analyst.find("video-match-time")).toHaveText("Q3 01:10");

  await analyst.tap("back", "open-match");
  await expect(analyst.find("clock")).toHaveText("01:10");
  await expect.poll(() => position(analyst)).toBe(190);
});
