import * as fc from "fast-check";
import type { MatchEvent } from "@/rules/core/model";
import { SECOND } from "@/rules/core/time";
import { emptyMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { readPlay, selectPlay } from "./play";

const match = emptyMatch();

/** Each is `seconds who [action[:adjective]]`: `H10` is home's 10, and `A` the away team's button. */
function tablesOf(...touches: string[]) {
  const tags = touches.map((touch) => {
    const [seconds, who = "", what = "reception"] = touch.split(" ");
    const [actionTypeId, adjective = null] = what.split(":");
    const side = { H: "home", A: "away" }[who[0]!];
    return {
      clockMs: Number(seconds) * SECOND,
      side,
      number: Number(who.slice(1)),
      actionTypeId,
      adjective,
    };
  });
  return tagged(match, ...tags);
}
const playOf = (...touches: string[]) => selectPlay(tablesOf(...touches));
const firstOf = ({ entries: [first] }) =>
  [first.actionTypeId, first.adjective].filter(Boolean).join(":");

test.each([
  ["a teammate's reception", ["10 H7"], "pass:accurate"],
  ["a teammate's shot", ["2 H7 shot"], "pass:accurate"],
  ["his team's button", ["2 H"], "pass:accurate"],
  ["an opponent", ["2 A10"], "ballLost"],
  ["the other team's button", ["2 A"], "ballLost"],
  [
    "a duel, a foul and an event with no team, then a teammate",
    ["1 A10 tackle:won", "2 A10 foul", "3 - pass", "4 H7"],
    "pass:accurate",
  ],
  ["his own shot", ["2 H10 shot"], "reception"],
  ["a set piece", ["2 H7 corner"], "reception"],
  ["a penalty", ["2 H7 penalty"], "reception"],
  ["a lull", ["11 H7"], "reception"],
  ["nothing", [], "reception"],
])("a reception followed by %s is read rightly", (_, later, read) => {
  expect(firstOf(playOf("0 H10", ...later))).toBe(read);
});

test("a team's button, a pass that was tagged as such, and a period's last reception stay as they are", () => {
  expect(firstOf(playOf("0 H", "2 A10"))).toBe("reception");
  expect(firstOf(playOf("0 H10 pass:accurate", "2 A10"))).toBe("pass:accurate");
  const [last, next] = tablesOf("0 H10", "2 H7").events;
  expect(firstOf(readPlay([last!, { ...next!, period: 2 }], match.actionTypes))).toBe("reception");
});

test("possession runs to the next ball event, up to its limit, and none follows a shot", () => {
  const { heldMs } = playOf("0 H10", "5 H7", "45 A", "145 H7 shot", "150 A10");
  expect([...heldMs.values()].map((ms) => ms / SECOND)).toEqual([5, 20, 60, 0, 0]);
});

test("a ball is won straight from a loss, but not by a set piece or after a lull", () => {
  const { won } = playOf(
    "0 H10",
    "2 A10 pass:inaccurate",
    "4 H7 freeKick",
    "6 H7 ballLost",
    "20 A7",
  );
  expect([...won].map(([id, loss]) => [id, loss.id])).toEqual([[2, 1]]);
});

test.each([
  ["a corner", ["0 H7 corner", "5 A10 ballLost", "15 H10 shot"], "setPiece", [3], undefined],
  ["a loss", ["0 A10", "2 H6", "4 H7", "6 H10", "8 H10 shot"], "afterLoss", [2, 3, 4, 5], 3],
  ["a rebound", ["0 H7", "2 H9 shot", "4 H10 shot"], "openPlay", [1, 2, 3], undefined],
  ["an old corner", ["0 H7 corner", "16 H10 shot"], "openPlay", [2], undefined],
])(
  "a shot after %s has its origin, its move and its creator",
  (_, touches, origin, move, created) => {
    const story = playOf(...touches).shots.get(touches.length)!;
    expect([story.origin, story.move.map(({ id }) => id), story.created?.id]).toEqual([
      origin,
      move,
      created,
    ]);
  },
);

test("a tagged pass is linked within 6 s, and a read one to the event that it was read from", () => {
  const { links } = playOf("0 H6 pass:accurate", "7 H7", "16 H9 pass:accurate", "20 H10");
  expect([...links].map(([id, taker]) => [id, taker.id])).toEqual([
    [2, 3],
    [3, 4],
  ]);
});

test("reading invents no player, place or time, and the last few read as they do in the whole", () => {
  const touch = fc.tuple(
    fc.nat(12),
    fc.constantFrom("H10", "H7", "H", "A10", "A", "-"),
    fc.constantFrom("reception", "reception", "pass:inaccurate", "tackle:won", "corner", "shot"),
  );
  const facts = ({ actionTypeId, adjective, ...rest }: MatchEvent) => rest;
  const property = fc.property(fc.array(touch, { maxLength: 30 }), (steps) => {
    let seconds = 0;
    const { events } = tablesOf(
      ...steps.map(([gap, ...rest]) => [(seconds += gap), ...rest].join(" ")),
    );
    const { entries } = readPlay(events, match.actionTypes);
    expect(entries.map(facts)).toEqual(events.map(facts));
    expect(readPlay(events.slice(-5), match.actionTypes).entries).toEqual(entries.slice(-5));
  });
  fc.assert(property, { seed: 21, numRuns: 200 });
});
