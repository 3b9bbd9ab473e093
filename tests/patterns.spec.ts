import version1 from "./fixtures/format-1.json";
import type { Analyst } from "./support/analyst";
import { emptyMatch } from "./support/matches";
import { expect, test } from "./support/test";

type Kind = "stroke" | "token" | "ball";
type Spot = [x: number, y: number];

const CURVE: Spot[] = Array.from({ length: 12 }, (_, at) => [
  0.2 + at * 0.05,
  0.6 + 0.1 * Math.sin(at / 2),
]);

/** Chromium spends the first tap after a quick drag on stopping its fling, so it gets a spare one. */
async function stopFling(analyst: Analyst) {
  await analyst.tapAt({ x: 4, y: 4 });
}

/** One finger through these fractions of the board. */
async function draw(analyst: Analyst, ...spots: Spot[]) {
  const box = (await analyst.find("board").boundingBox())!;
  const points = spots.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
  // The spare tap hides the last touch on the board from the analyst, but not from the app.
  await analyst.outwaitBounce(points[0]!);
  await analyst.drag(points);
  await stopFling(analyst);
}

async function tapBoard(analyst: Analyst, ...spots: Spot[]) {
  for (const spot of spots) await analyst.tapAt(await analyst.pointOn("board", ...spot));
}

function marks(analyst: Analyst, kind: Kind) {
  return analyst.find("board").getByTestId(kind);
}

async function picture(analyst: Analyst) {
  await analyst.find("board").waitFor();
  return analyst
    .find("board")
    .getByTestId(/^(stroke|token|ball)$/)
    .evaluateAll((found) => found.map((mark) => mark.outerHTML));
}

/** A mark's centre as fractions of the board. */
async function centreOf(analyst: Analyst, kind: Kind) {
  const board = (await analyst.find("board").boundingBox())!;
  const { x, y, width, height } = (await marks(analyst, kind).first().boundingBox())!;
  return [(x + width / 2 - board.x) / board.width, (y + height / 2 - board.y) / board.height];
}

const near = (...fractions: number[]) => fractions.map((value) => expect.closeTo(value, 1.7));

async function saveAs(analyst: Analyst, title: string) {
  await analyst.type("pattern-title", title);
  await analyst.tap("confirm");
  await analyst.find("new-pattern").waitFor();
}

async function drawAndSave(analyst: Analyst, title: string) {
  await analyst.tap("open-patterns", "new-pattern");
  await draw(analyst, ...CURVE);
  await saveAs(analyst, title);
}

test("acceptance 11: Patterns", async ({ analyst, page }) => {
  await analyst.open();
  await analyst.tap("open-patterns");
  await expect(analyst.text("No patterns yet")).toBeVisible();
  await analyst.tap("new-pattern");
  await draw(analyst, ...CURVE);
  await analyst.tap("tool-arrow", "color-white");
  await draw(analyst, [0.1, 0.1], [0.3, 0.3], [0.5, 0.2]);
  await analyst.tap("tool-player", "color-red");
  await draw(analyst, [0.5, 0.3]);
  await expect(marks(analyst, "token")).toHaveText(["1"]);
  const drawn = await picture(analyst);
  const centre = await centreOf(analyst, "stroke");
  expect(drawn).toHaveLength(3);
  await saveAs(analyst, "  Near-post   corner ");

  await analyst.restart();
  await analyst.tap("open-patterns", "pattern-row");
  expect(await picture(analyst)).toEqual(drawn);
  await expect(analyst.find("pattern-title")).toHaveValue("Near-post corner");

  for (const size of [
    { width: 820, height: 1180 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(size);
    await analyst.restart();
    await analyst.tap("open-patterns", "pattern-row");
    expect(await picture(analyst)).toEqual(drawn);
    expect(await centreOf(analyst, "stroke")).toEqual(near(...centre));
  }
});

test("tokens are added, moved and dragged off, and undo retraces each step", async ({
  analyst,
}) => {
  await analyst.open();
  await analyst.tap("open-patterns", "new-pattern", "tool-player");
  await draw(analyst, [0.3, 0.3]);
  await draw(analyst, [0.3, 0.3], [0.5, 0.5], [0.7, 0.8]);
  await expect.poll(() => centreOf(analyst, "token")).toEqual(near(0.7, 0.8));
  await draw(analyst, [0.7, 0.8], [0.7, 0.9], [0.7, 1.02], [0.7, 1.08]);
  await expect(marks(analyst, "token")).toHaveCount(0);

  await analyst.tap("board-undo");
  await expect.poll(() => centreOf(analyst, "token")).toEqual(near(0.7, 0.8));
  await analyst.tap("board-undo");
  await expect.poll(() => centreOf(analyst, "token")).toEqual(near(0.3, 0.3));
  await analyst.tap("board-undo");
  await expect(analyst.find("board-undo")).toBeDisabled();
  await analyst.tap("back");
  await expect(analyst.text("No patterns yet")).toBeVisible();
});

test("a drawing in progress survives a restart, until it is discarded", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-patterns", "new-pattern");
  await draw(analyst, ...CURVE);
  await analyst.type("pattern-title", "High pre");
  const drawn = await picture(analyst);

  await analyst.restart();
  await analyst.tap("open-patterns", "pattern-draft");
  expect(await picture(analyst)).toEqual(drawn);
  await expect(analyst.find("pattern-title")).toHaveValue("High pre");
  await analyst.tap("board-discard");
  await analyst.answer("confirm");
  await expect(marks(analyst, "stroke")).toHaveCount(0);
  await expect(analyst.find("pattern-title")).toHaveValue("");
  await expect.poll(async () => (await analyst.stored()).patternDrafts).toEqual([]);

  await analyst.tap("toast-action");
  await expect(analyst.find("pattern-title")).toHaveValue("High pre");
  expect(await picture(analyst)).toEqual(drawn);
});

test("a bad title loses nothing, and two taps on Save make one pattern", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-patterns", "new-pattern");
  await draw(analyst, ...CURVE);
  await analyst.type("pattern-title", "   ");
  await analyst.tap("confirm");
  await expect(analyst.text("Give the pattern a title.")).toBeVisible();
  await analyst.type("pattern-title", "x".repeat(61));
  await expect(analyst.text("A title has at most 60 characters.")).toBeVisible();

  await analyst.type("pattern-title", "<b>Press</b> ⚽");
  await analyst.find("confirm").evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(analyst.find("pattern-row")).toHaveText([/<b>Press<\/b> ⚽/]);
  expect((await analyst.stored()).patterns).toMatchObject([{ strokes: [{ tool: "line" }] }]);
});

test("changes to a saved pattern wait for Save", async ({ analyst }) => {
  await analyst.open();
  await drawAndSave(analyst, "Overlap");
  await analyst.tap("pattern-row");
  await draw(analyst, [0.2, 0.2], [0.4, 0.25], [0.6, 0.2]);
  await analyst.tap("back");
  await expect(analyst.find("pattern-row")).toContainText("Has unsaved changes");
  expect((await analyst.stored()).patterns[0]!.strokes).toHaveLength(1);
  await analyst.tap("pattern-row");
  await saveAs(analyst, "Overlap");
  expect((await analyst.stored()).patterns.map(({ strokes }) => strokes.length)).toEqual([2]);
});

test("a pattern is renamed, deleted and restored, and outlives the match", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await drawAndSave(analyst, "Overlap");
  await analyst.tap("rename-pattern");
  await saveAs(analyst, "Underlap");
  const { patterns } = await analyst.stored();
  expect(patterns).toMatchObject([{ title: "Underlap" }]);

  await analyst.swipeLeft(analyst.find("pattern-row"));
  await expect(analyst.text("No patterns yet")).toBeVisible();
  await stopFling(analyst);
  await analyst.tap("toast-action", "back", "load-sample");
  await analyst.answer("confirm");
  await expect(analyst.text("France 4–2 Croatia")).toBeVisible();
  expect((await analyst.stored()).patterns).toEqual(patterns);

  await analyst.tap("open-patterns", "delete-pattern");
  await expect.poll(async () => (await analyst.stored()).patterns).toEqual([]);
});

test("a corner routine: every token placed, labelled, erased, saved and duplicated", async ({
  analyst,
  page,
}) => {
  await analyst.open();
  await analyst.tap("open-patterns", "new-pattern", "board-view-box", "tool-player");
  await analyst.bounce(analyst.find("board"));
  await expect(marks(analyst, "token")).toHaveText(["1"]);

  // Markers stand 2 m from their men, well within a finger's reach.
  const runners: Spot[] = [
    [0.85, 0.42],
    [0.85, 0.5],
    [0.85, 0.58],
    [0.72, 0.44],
    [0.72, 0.52],
    [0.72, 0.6],
  ];
  await tapBoard(analyst, ...runners);
  await analyst.tap("color-red");
  await tapBoard(analyst, ...runners.map(([x, y]): Spot => [x + 0.03, y + 0.02]));
  await expect(marks(analyst, "token")).toHaveText([..."1234567123456"]);
  await analyst.tap("tool-ball");
  await tapBoard(analyst, [0.5, 0.9], [0.97, 0.01]);
  await expect(marks(analyst, "ball")).toHaveCount(1);

  await analyst.tap("tool-label");
  await tapBoard(analyst, [0.5, 0.5]);
  await expect(analyst.find("token-label")).toBeFocused();
  await expect(analyst.find("token-label")).toHaveJSProperty("selectionStart", 0);
  await expect(analyst.find("token-label")).toHaveJSProperty("selectionEnd", 1);
  await page.keyboard.type("CB10");
  await expect(marks(analyst, "token").first()).toHaveText("CB1");
  await analyst.tap("board-undo");
  await expect(marks(analyst, "token").first()).toHaveText("1");
  await tapBoard(analyst, [0.5, 0.5]);
  await analyst.type("token-label", "10");
  await analyst.tap("color-white", "label-done", "tool-eraser");
  await tapBoard(analyst, runners[1]!);
  await expect(marks(analyst, "token")).toHaveText(["10", ..."24567123456"]);
  const drawn = await picture(analyst);
  await saveAs(analyst, "Corner");

  await analyst.bounce(analyst.find("duplicate-pattern"));
  await expect(analyst.find("toast")).toContainText("Copied as Corner (2)");
  await analyst.restart();
  await analyst.tap("open-patterns");
  await expect(analyst.find("pattern-row")).toHaveCount(2);
  await analyst.press(analyst.find("pattern-row").filter({ hasText: "Corner (2)" }));
  expect(await picture(analyst)).toEqual(drawn);
  const { view, tokens } = (await analyst.stored()).patterns[1]!;
  expect(view).toBe("box");
  expect(tokens[0]).toMatchObject({ label: "10", color: "#FFFFFF" });
  expect(tokens.at(-1)).toMatchObject({ isBall: true, x: 1, y: 0 });
});

test("on a first-release pattern, Undo takes back the last step after leaving, saving or a restart", async ({
  analyst,
  page,
}) => {
  await page.goto("/metadata.json");
  await page.evaluate((stored) => Object.assign(localStorage, stored), version1.stored);
  await analyst.open();
  await analyst.tap("open-patterns", "pattern-row");
  const original = await picture(analyst);
  expect(original).toHaveLength(2);
  await expect(marks(analyst, "token")).toHaveText(["10"]);
  expect(await centreOf(analyst, "token")).toEqual(near(0.159, 0.265));
  await expect(analyst.find("board-undo")).toBeDisabled();

  await analyst.tap("tool-player");
  await tapBoard(analyst, [0.5, 0.5]);
  await analyst.tap("back", "pattern-row", "board-undo");
  await expect.poll(() => picture(analyst)).toEqual(original);

  await analyst.tap("tool-eraser");
  await tapBoard(analyst, [0.159, 0.265]);
  await expect(marks(analyst, "token")).toHaveCount(0);
  await saveAs(analyst, "Near post");
  await analyst.restart();
  await analyst.tap("open-patterns", "pattern-row", "board-undo");
  await expect.poll(() => picture(analyst)).toEqual(original);
});
