import * as fc from "fast-check";
import { MINUTE } from "@/rules/clock/time";
import { PERIODS, SIDES, type Tables } from "@/rules/core/model";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import { emptyMatch, member } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { OWNERS, playerTally, selectStatistics, unlocatedShots } from "./statistics";
import { countAction, countedActions, countVariant, variantsOf } from "./tally";

const match = emptyMatch();
const shot = PRESET_ACTIONS.find(({ id }) => id === "shot")!;
const statisticsOf = (tables: Tables) => selectStatistics(tables)!;
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

test("two shots on target and one with no adjective total 3", () => {
  const onTarget = { side: "home", adjective: "onTarget" } as const;
  const { tally } = statisticsOf(tagged(match, onTarget, onTarget, { side: "home" })).home;
  expect(countAction(tally, shot)).toBe(3);
  expect(
    variantsOf(tally, shot).map((variant) => [variant?.key, countVariant(tally, shot, variant)]),
  ).toEqual([
    ["goal", 0],
    ["onTarget", 2],
    ["offTarget", 0],
    ["blocked", 0],
    ["woodwork", 0],
    [undefined, 1],
  ]);
});

test("a hidden adjective is listed only while it has events", () => {
  const hidden = { ...shot, adjectives: shot.adjectives.map((it) => ({ ...it, hidden: true })) };
  const { all } = statisticsOf(tagged(match, { adjective: "blocked" }));
  expect(variantsOf(all, hidden).map((variant) => variant?.key)).toEqual(["blocked", undefined]);
});

test("shots and goals come from the flags, and an own goal is no shot", () => {
  const { home, away } = statisticsOf(
    tagged(
      match,
      { side: "home", actionTypeId: "penalty", adjective: "goal", x: 0.9, y: 0.5 },
      { side: "home", adjective: "goal" },
      { side: "home", adjective: "blocked", x: 0, y: 0 },
      { side: "away", actionTypeId: "ownGoal", x: 0.9, y: 0.5 },
    ),
  );
  expect(home.shots).toEqual({
    total: 3,
    goals: 2,
    goalMarks: [{ x: 0.9, y: 0.5 }],
    otherMarks: [{ x: 0, y: 0 }],
  });
  expect(unlocatedShots(home.shots)).toBe(1);
  expect(away.shots.total).toBe(0);
});

test("actions, adjectives, players and the timeline each add up to the team's events", () => {
  const tag = fc.record({
    side: fc.constantFrom(...SIDES, undefined),
    number: fc.constantFrom(1, 10, 23, undefined),
    actionTypeId: fc.constantFrom("shot", "pass", "foul", "corner"),
    adjective: fc.constantFrom("goal", "accurate", null),
    period: fc.constantFrom(...PERIODS),
    clockMs: fc.nat(300 * MINUTE),
  });
  fc.assert(
    fc.property(fc.array(tag, { maxLength: 60 }), (tags) => {
      const tables = tagged(match, ...tags);
      const statistics = statisticsOf(tables);
      for (const owner of OWNERS) {
        const total = tags.filter(({ side = "none" }) => side === owner).length;
        const { tally, players, noPlayer } = statistics[owner];
        const actions = countedActions(tally, tables).flatMap((group) => group.actions);
        const variants = actions.flatMap((action) =>
          [...action.adjectives, null].map((variant) => countVariant(tally, action, variant)),
        );
        const bins = statistics.timeline.flatMap((period) => period.bins);
        expect(sum(actions.map((action) => countAction(tally, action)))).toBe(total);
        expect(sum(variants)).toBe(total);
        expect(sum([...players.values(), noPlayer].map((own) => own.total))).toBe(total);
        expect(sum(bins.map(({ counts }) => counts[owner]))).toBe(total);
      }
      const { id } = member(tables, "away", 10);
      expect(playerTally(tables.events, id)).toEqual(statistics.away.players.get(id));
    }),
    { seed: 6 },
  );
});
