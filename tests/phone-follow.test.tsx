import { act, screen, waitFor } from "@testing-library/react-native";
import { Dimensions, Platform, StyleSheet } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { pitchFrameIn } from "@/component/tagging/picker/slide";
import { clampToPitch } from "@/rules/core/pitch";
import { mockTimeAt } from "./support/clock";
import { Dice } from "./support/dice";
import { credits } from "./support/events";
import { asRead, inFollow } from "./support/follow";
import { centreOf, land, styleOf } from "./support/followOnPhone";
import { emptyMatch, KICKOFF } from "./support/matches";
import { launch, stored, tap } from "./support/phone";
import { distance, shifted, type Point } from "./support/thumb";

const IS_ANDROID = Platform.OS === "android";
const [SHOT, CARRY, BALL_LOST, TACKLE] = ["cell-1-1", "cell-2-3", "cell-2-5", "cell-3-1"];

async function scout(tables = inFollow()) {
  await launch(tables);
  await tap("tab-scouting");
}

/** The styles of a control's layers, from the innermost out. */
function layersOf(control) {
  return control && control.props.testID !== "sheet"
    ? [StyleSheet.flatten(control.props.style) ?? {}, ...layersOf(control.parent)]
    : [];
}

const boardSize = () => layersOf(screen.getByTestId("shirts")).find((style) => style.height);
const stripSays = (words: string | RegExp) =>
  waitFor(() => expect(screen.getByTestId("follow-last")).toHaveTextContent(words), {
    timeout: 30_000,
  });
const shirtOf = (credit: string) => {
  const [code, number] = credit.split(" ");
  const side = code === "FRA" ? "home" : "away";
  return number ? `player-${side}-${number}` : `team-only-${side}`;
};

afterEach(() => jest.restoreAllMocks());

const BOARDS = [
  [undefined, ["FRA 1", "FRA 21", "FRA 9", "CRO 17", "CRO 23", "CRO 3", "FRA", "CRO"]],
  ["away", ["CRO 17", "CRO 23", "CRO 2", "CRO 10", "FRA"]],
  ["teams", ["FRA", "CRO"]],
] as const;

test.each(BOARDS)(
  "on board %s, any taps, slides, cancels and overlapping thumbs give an event a touch and a place a slide",
  async (followBoard, targets) => {
    await scout(inFollow({ followBoard }));
    const { width, height } = boardSize();
    const field = pitchFrameIn({ width, height });
    const placeAt = ({ x, y }: Point) =>
      clampToPitch({
        x: (x - (width - field.width) / 2) / field.width,
        y: (y - (height - field.height) / 2) / field.height,
      });
    const dice = new Dice(targets.length);
    const expected = [];
    const thumbs = [];
    async function end(thumb, cancels: boolean) {
      thumbs.splice(thumbs.indexOf(thumb), 1);
      await (cancels ? thumb.finger.cancel() : thumb.finger.lift());
      const { x, y } = thumb.at;
      const onPitch = x >= 0 && x <= width && y >= 0 && y <= height;
      if (!cancels && thumb.slid && onPitch) Object.assign(thumb.event, placeAt(thumb.at));
    }
    for (let move = 0; move < 300; move++) {
      if (thumbs.length === 0 || (thumbs.length < 3 && dice.chance(0.25))) {
        const who = dice.any(targets);
        const from = shifted(centreOf(shirtOf(who)), dice.within(-15, 15), dice.within(-15, 15));
        const event = { who, x: null, y: null };
        expected.push(event);
        thumbs.push({ finger: await land("shirts", from), from, at: from, event });
        continue;
      }
      const thumb = dice.any(thumbs);
      if (dice.chance(0.5)) await end(thumb, dice.chance(0.2));
      else {
        thumb.at = dice.chance(0.4)
          ? shifted(thumb.from, dice.within(-20, 20), dice.within(-20, 20))
          : { x: dice.within(0, width), y: dice.within(-80, height) };
        thumb.slid ||= distance(thumb.from, thumb.at) >= 24;
        await thumb.finger.moveTo(thumb.at);
      }
    }
    while (thumbs[0]) await end(thumbs[0], false);

    const tables = await stored();
    expect(credits(tables)).toEqual(expected.map(({ who }) => who));
    expect(tables.events).toMatchObject(
      expected.map(({ x, y }) => ({ actionTypeId: "reception", adjective: null, x, y })),
    );
    const placed = expected.filter(({ x }) => x !== null).length;
    expect(Math.min(placed, expected.length - placed)).toBeGreaterThan(10);
  },
);

test("with a palm down, the grid, the shirts, the strip and the tabs still work", async () => {
  await scout();
  const palm = await land("shirts", { x: 195, y: boardSize().height / 2 });
  const tapWithThumb = async (surface: string, at = { x: 100, y: 20 }) =>
    (await land(surface, at)).lift();
  await tapWithThumb("action-grid", centreOf(CARRY));
  await tapWithThumb("shirts", centreOf("player-home-6"));
  await tapWithThumb("shirts", centreOf("player-home-7"));
  await tapWithThumb("follow-fail");
  await tapWithThumb("follow-list");
  await tapWithThumb("tab-log");
  await palm.lift();
  expect(await screen.findByTestId("log-count")).toHaveTextContent("2");
  const tables = await stored();
  expect([credits(tables), asRead(tables)]).toEqual([
    ["FRA 6", "FRA 7"],
    ["carry", "ballLost"],
  ]);
});

test("a swipe back from the edge leaves nothing behind, where a tap or a flick there counts", async () => {
  await scout(inFollow({ following: false }));
  const [shot, tackle] = [SHOT, TACKLE].map((cell) => ({ ...centreOf(cell), x: 6 }));
  const swipe = await land("action-grid", shot);
  await swipe.moveTo(shifted(shot, 10, 0));
  await swipe.cancel();
  // iOS has no such gesture on a tab, and keeps a touch that it interrupts.
  const left = IS_ANDROID ? [] : ["shot"];
  expect(asRead(await stored())).toEqual(left);

  await (await land("action-grid", shot)).lift();
  const overGoal = await land("adjectives", { x: 6, y: 20 });
  await overGoal.cancel();
  const flick = await land("action-grid", tackle);
  await flick.moveTo(shifted(tackle, 0, 40));
  await flick.lift();
  const resting = await land("action-grid", shot);
  await (await land("action-grid", centreOf(CARRY))).lift();
  await resting.lift();
  expect(asRead(await stored())).toEqual([
    ...left,
    IS_ANDROID ? "shot" : "shot goal",
    "tackle lost",
    "shot",
    "carry",
  ]);
});

test("the outer shirts stand clear of Android's back gesture, and stay 44 wide", async () => {
  await scout();
  for (const [width, clear] of [
    [390, 30],
    [360, 26],
  ]) {
    act(() => Dimensions.set({ window: { width, height: 740, scale: 3, fontScale: 1 } }));
    const [left, right] = [styleOf("player-home-1"), styleOf("player-away-23")];
    expect(left.left).toBeCloseTo(IS_ANDROID ? clear : 0);
    expect(width - right.left - right.width).toBeCloseTo(IS_ANDROID ? clear : 0);
    expect(left.width).toBeGreaterThan(43.99);
  }
});

test.each([true, false])("the shirts keep a sliding thumb, with Follow %s", async (following) => {
  await scout(inFollow({ following }));
  await tap(CARRY);
  const from = centreOf("player-home-6");
  const thumb = await land("shirts", from);
  await thumb.moveTo(shifted(from, 100, 0));
  const layers = layersOf(screen.getByTestId("shirts", { includeHiddenElements: true }));
  expect(layers.filter(({ pointerEvents }) => pointerEvents === "none")).toEqual([]);
  // Android's Gesture Handler passes over a view that is all but transparent.
  if (following) expect(layers.filter(({ opacity = 1 }) => opacity < 1)).toEqual([]);
  await thumb.lift();
  expect((await stored()).events).toMatchObject([{ x: expect.any(Number) }]);
});

test("the ring and the crosshair move with no shirt drawn again, and a rotation ends the slide", async () => {
  await scout();
  const hidden = { includeHiddenElements: true };
  const shownAt = (testId: string) =>
    screen
      .getAllByTestId(testId, hidden)
      .map((view) => Object.assign({}, ...getAnimatedStyle(view).transform))
      .filter(({ scale }) => scale === 1)
      .map(({ translateX, translateY }) => [translateX, translateY]);
  const drawn = screen.getByTestId("shirts").props.children;
  const thumb = await land("shirts", centreOf("player-away-10"));
  await thumb.moveTo({ x: 100, y: 120 });
  const { left, top } = styleOf("player-away-10");
  expect([shownAt("ball-ring"), shownAt("crosshair")]).toEqual([[[left, top]], [[100, 120]]]);
  expect(screen.getByTestId("shirts").props.children).toBe(drawn);

  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));
  await thumb.moveTo({ x: 110, y: 120 });
  expect(shownAt("crosshair")).toEqual([]);
  await thumb.lift();
  expect((await stored()).events).toMatchObject([{ x: null }]);
});

test("Lost marks whoever has the ball and can be taken back; a team loses it now", async () => {
  mockTimeAt(KICKOFF);
  await scout();
  await tap("clock-toggle", "player-home-6", "player-home-10", "follow-fail");
  await stripSays("Mbappé lost the ballfrom Pogba · 00:00");
  await tap("follow-fail");
  await stripSays("Mbappé has the ballfrom Pogba · 00:00");
  await tap("team-only-away");
  await stripSays("Croatia have the balllost by Mbappé · 00:00");
  mockTimeAt(KICKOFF + 45_000);
  await tap("follow-fail");
  const tables = await stored();
  expect(asRead(tables)).toEqual(["pass accurate", "ballLost", "reception", "ballLost"]);
  expect(tables.events.map(({ clockMs }) => clockMs)).toEqual([0, 0, 0, 45_000]);

  await tap("follow-undo", "follow-undo");
  await stripSays(/^Mbappé has the ball/);
  expect(asRead(await stored())).toEqual(["pass accurate", "reception"]);
});

test.each([
  [[SHOT, "adjective-goal", "player-home-10", "player-away-17"], "shot goal", "FRA 10"],
  [[SHOT, "player-home-10", "adjective-goal", "player-away-17"], "shot goal", "FRA 10"],
  [[SHOT, "team-only-home", "player-away-17"], "shot", "FRA"],
  [[TACKLE, "sheet-skip", "sheet-skip", "player-away-17"], "tackle", ""],
  [[BALL_LOST, "player-more", "player-home-18", "player-away-17"], "ballLost", "FRA 18"],
  [["default-chip", "player-home-7", CARRY, "player-away-17"], "carry", "FRA 7"],
])("in Follow, %j is one grid event and one reception", async (taps, event, who) => {
  await scout();
  await tap(...taps);
  const tables = await stored();
  expect([asRead(tables), credits(tables)]).toEqual([
    [event, "reception"],
    [who, "CRO 17"],
  ]);
  expect(tables.events.map(({ x }) => x)).toEqual([null, null]);
  await stripSays(/^Mandžukić has the ball/);
});

test("a shirt that comes 10 s after a grid event is a reception, even if no timer has run", async () => {
  mockTimeAt(KICKOFF);
  await scout();
  await tap(CARRY);
  mockTimeAt(KICKOFF + 9900);
  await tap("player-home-6", CARRY);
  mockTimeAt(KICKOFF + 19_900);
  await tap("player-home-7", CARRY, "player-more");
  // It waits while he looks for a number.
  mockTimeAt(KICKOFF + 60_000);
  await tap("player-home-18");
  expect(credits(await stored())).toEqual(["FRA 6", "", "FRA 7", "FRA 18"]);
});

test("Star is one touch in and out of Follow, and a substitution shows both teams on any board", async () => {
  await scout(emptyMatch());
  await tap("quick-star", "follow-menu", "follow-teams", "quick-star");
  expect(screen.queryByTestId("player-away-17")).toBeNull();
  await tap("quick-substitution", "quick-substitution", "player-away-17", "player-away-9");
  expect(screen.queryByTestId("player-away-9")).toBeNull();
  const { notes, substitutions, halfEntries } = await stored();
  expect(halfEntries).toEqual([]);
  expect([notes.map(({ starred }) => starred), substitutions.length]).toEqual([[true, true], 1]);
});
