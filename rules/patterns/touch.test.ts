import * as fc from "fast-check";
import { schemas } from "@/rules/core/model";
import { PITCH, type Point } from "@/rules/core/pitch";
import { stepsTaken, takeStep, undoStep, type History } from "./history";
import { beginTouch, endTouch, moveTouch, type Tool } from "./touch";
import { viewOf } from "./views";

const BLANK: History = { strokes: [], tokens: [] };
const FINGER = { reach: 5, roll: 1.5 };

/** In metres from the goal line, and from the left touchline. */
const at = (fromGoal: number, across: number) => ({
  x: 1 - fromGoal / PITCH.length,
  y: across / PITCH.width,
});

function touched(history: History, tool: Exclude<Tool, "label">, first: Point, ...later: Point[]) {
  const begun = beginTouch(history, { tool, color: "#FFFFFF" }, first, FINGER);
  const touch = later.reduce((now, to) => moveTouch(history, now, to), begun);
  return takeStep(history, (drawing) => endTouch(drawing, touch));
}

const withPlayers = (history: History, ...spots: Point[]) =>
  spots.reduce((now, spot) => touched(now, "player", spot), history);
const labels = ({ tokens }: History) => tokens.map(({ label }) => label).join(" ");
const near = ({ x, y }: Point) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });

test.each(["pitch", "box"] as const)("13 taps a metre apart place 13 players on the %s", (view) => {
  const spots = Array.from({ length: 13 }, (_, nth) => at(5, 28 + nth));
  expect(withPlayers({ ...BLANK, view }, ...spots).tokens).toMatchObject(spots.map(near));
});

test("beside a token, a thumb that rolls adds another, and a drag moves it", () => {
  const one = withPlayers(BLANK, at(10, 30));
  expect(labels(touched(one, "player", at(10, 32), at(11, 32)))).toBe("1 2");
  expect(touched(one, "player", at(10, 32), at(20, 32)).tokens).toMatchObject([near(at(20, 30))]);
  expect(touched(one, "player", at(10, 32), at(20, 32), at(10, 32))).toBe(one);
});

test("there is one ball, which goes where it is tapped and takes no player's number", () => {
  const twice = touched(touched(BLANK, "ball", at(0, 0)), "ball", at(11, 34));
  expect(withPlayers(twice, at(30, 30)).tokens).toMatchObject([
    { isBall: true, ...near(at(11, 34)) },
    { label: "1" },
  ]);
});

describe("the eraser", () => {
  const arrow = touched(BLANK, "arrow", at(10, 0), at(10, 60));
  const drawn = withPlayers(arrow, at(10, 30), at(12, 30), at(30, 30));

  test("takes one thing with a tap: the token that it is on, or else the nearest mark", () => {
    const token = touched(drawn, "eraser", at(10.5, 30), at(11, 30));
    expect([labels(token), token.strokes.length]).toEqual(["2 3", 1]);
    const stroke = touched(drawn, "eraser", at(13, 45));
    expect([labels(stroke), stroke.strokes.length]).toEqual(["1 2 3", 0]);
    expect(touched(drawn, "eraser", at(60, 30))).toBe(drawn);
  });

  test("takes all that a quick rub crosses, as one step", () => {
    const rubbed = touched(drawn, "eraser", at(0, 30), at(20, 30));
    expect([labels(rubbed), rubbed.strokes.length]).toEqual(["3", 0]);
    expect(undoStep(rubbed)).toEqual(drawn);
  });
});

test("whatever a finger does can be stored, and undone step by step from what was stored", () => {
  const along = fc.integer({ min: -2, max: 12 }).map((tenths) => tenths / 10);
  const point = fc.record({ x: along, y: along });
  const tool = fc.constantFrom(...(["line", "arrow", "player", "ball", "eraser", "view"] as const));
  const moves = fc.array(fc.tuple(tool, point, fc.array(point, { maxLength: 3 })), {
    minLength: 10,
    maxLength: 30,
  });
  const shown = (history: History) => [history.strokes, history.tokens, viewOf(history)];
  const reopened = (history: History) =>
    schemas.patternDrafts.parse(JSON.parse(JSON.stringify({ ...history, id: "a", title: "" })));

  const property = fc.property(moves, (made) => {
    let history = BLANK;
    const seen = [shown(history)];
    for (const [kind, first, later] of made) {
      const view = viewOf(history) === "box" ? "pitch" : "box";
      history = reopened(
        kind === "view"
          ? takeStep(history, (drawing) => ({ ...drawing, view }))
          : touched(history, kind, first, ...later),
      );
      seen[stepsTaken(history)] ??= shown(history);
      expect(shown(history)).toEqual(seen.at(-1));
    }
    for (const expected of seen.reverse()) {
      expect(shown(history)).toEqual(expected);
      history = undoStep(history);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 40 });
});
