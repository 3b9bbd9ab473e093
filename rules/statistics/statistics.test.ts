import * as fc from "fast-check";
import { PERIODS, SIDES, type Tables } from "@/rules/core/model";
import { KICKOFF, MINUTE, SECOND } from "@/rules/core/time";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import { select, selectionOf } from "@/rules/log/selection";
import type { Span } from "@/rules/log/span";
import { OWNERS } from "@/rules/match/owner";
import { selectSquads } from "@/rules/match/squads";
import { emptyMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { playerCountLines, teamLines } from "./counts";
import { selectIncidents } from "./incidents";
import { mapOf, networkOf, zonesOf } from "./map";
import { PLAYER_FIGURES, squadFigures } from "./players";
import { selectStatistics } from "./statistics";
import { summarise } from "./summary";
import { countOf, variantsOf, type Reading } from "./tally";
import { selectTimeline, spanOfBin } from "./timeline";

const match = emptyMatch();
const shot = PRESET_ACTIONS.find(({ id }) => id === "shot")!;
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

const time = fc.record({
  period: fc.constantFrom(...PERIODS),
  // Crowded around the ends of bins and periods, and close enough together for pass links.
  clockMs: fc
    .tuple(fc.constantFrom(0, 5, 15, 45, 50, 70), fc.integer({ min: -4, max: 8 }))
    .map(([minutes, halves]) => Math.max(0, minutes * MINUTE + (halves * SECOND) / 2)),
});
const place = fc.constantFrom(0, 0.333, 0.334, 0.5, 0.666, 0.667, 1);
const tag = fc
  .tuple(
    time,
    fc.record({
      side: fc.constantFrom(...SIDES, ...SIDES, undefined),
      number: fc.constantFrom(1, 10, 7, 23, undefined),
    }),
    fc.constantFrom(
      ...["goal", "offTarget", null].map((adjective) => ({ actionTypeId: "shot", adjective })),
      ...["accurate", "accurate", "accurate", "inaccurate", null].map((adjective) => ({
        actionTypeId: "pass",
        adjective,
      })),
      { actionTypeId: "dribble", adjective: "lost" },
      { actionTypeId: "tackle", adjective: "won" },
      { actionTypeId: "corner", adjective: "accurate" },
      { actionTypeId: "ballLost" },
      { actionTypeId: "foul" },
    ),
    fc.option(fc.record({ x: place, y: place })),
  )
  .map((parts) => Object.assign({}, ...parts));
const anyMatch = fc
  .tuple(fc.array(tag, { maxLength: 120, size: "max" }), fc.constantFrom("halves", "quarters"))
  .map(([tags, playedIn]): Tables => ({
    ...tagged(match, ...tags),
    matches: [{ ...match.matches[0]!, playedIn }],
  }));
const anySpan = fc.oneof(
  fc.constant(null),
  time.map(({ period }): Span => ({ kind: "period", period })),
  time.map((now): Span => ({ kind: "last", now })),
);

/** Every number that the four pages show. */
function readingsOn(tables: Tables, span: Span | null): Reading[] {
  const statistics = selectStatistics(tables, span);
  const { figures, others, own, teamless } = summarise(tables, span);
  return [
    teamless,
    ...[...figures, ...others, ...own].flatMap(({ home, away, before }) =>
      [home, away, before?.home, before?.away].flatMap((reading) => reading ?? []),
    ),
    ...selectTimeline(tables).flatMap((period) =>
      period.bins.flatMap((bin) =>
        OWNERS.map((side) => ({
          count: bin.counts[side],
          selection: { span: spanOfBin(period, bin), side, figure: "events" as const },
        })),
      ),
    ),
    ...SIDES.flatMap((side) => {
      const { players, noPlayer, team } = squadFigures(tables, side, span, KICKOFF);
      const passes = mapOf(tables, { span, side, figure: "passes" });
      return [
        ...[...players, noPlayer ?? team, team].flatMap((line) =>
          PLAYER_FIGURES.map((it) => line[it]),
        ),
        ...zonesOf(passes),
        ...zonesOf(
          mapOf(tables, { span, playerId: players[0]?.member.id, side, figure: "losses" }),
        ),
        ...networkOf(tables, passes).links,
      ];
    }),
    ...teamLines(statistics, tables.categories).flatMap((line) =>
      "subject" in line ? OWNERS.map((owner) => countOf(statistics[owner].team, line.subject)) : [],
    ),
    ...playerCountLines(statistics, selectSquads(tables)!, {}).map(({ tally }) =>
      countOf(tally, { figure: "events" }),
    ),
  ];
}

test("each number equals the length of the list that it opens", () => {
  let links = 0;
  fc.assert(
    fc.property(anyMatch, anySpan, (tables, span) => {
      const lengthOf = (parts: Reading["selection"]) => select(tables, selectionOf(parts)).length;
      const readings = readingsOn(tables, span);
      links += readings.filter(({ selection }) => selection.receiverId).length;
      const wrong = readings.filter(
        ({ count, successes, selection }) =>
          lengthOf(selection) !== count ||
          (successes !== undefined && lengthOf({ ...selection, outcome: "success" }) !== successes),
      );
      expect(wrong).toEqual([]);
    }),
    { seed: 14, numRuns: 40 },
  );
  expect(links).toBeGreaterThan(0);
});

test("actions, adjectives, players and the timeline each add up to the team's events", () => {
  fc.assert(
    fc.property(anyMatch, (tables) => {
      const statistics = selectStatistics(tables, null);
      const lines = teamLines(statistics, tables.categories);
      const bins = selectTimeline(tables).flatMap((period) => period.bins);
      for (const side of OWNERS) {
        const total = select(tables, selectionOf({ side })).length;
        const { team, players, noPlayer } = statistics[side];
        const totalOf = (counts: (line: (typeof lines)[number]) => boolean) =>
          sum(
            lines
              .filter(counts)
              .map((it) => ("subject" in it ? countOf(team, it.subject).count : 0)),
          );
        expect(totalOf(({ kind }) => kind === "action")).toBe(total);
        expect(
          totalOf(
            (it) => it.kind === "variant" || (it.kind === "action" && !it.action.adjectives[0]),
          ),
        ).toBe(total);
        expect(sum([...players.values(), noPlayer].map((own) => countOf(own, {}).count))).toBe(
          total,
        );
        expect(sum(bins.map(({ counts }) => counts[side]))).toBe(total);
      }
    }),
    { seed: 6, numRuns: 25 },
  );
});

test("only adjectives that have events are listed, and then the events with none", () => {
  const { all } = selectStatistics(tagged(match, {}, { adjective: "blocked" }), null);
  expect(variantsOf(all, shot).map((variant) => variant?.key)).toEqual(["blocked", undefined]);
});

test("what was never tagged is left out of the summary, but no shot is a 0", () => {
  const { sides, figures, others } = summarise(
    tagged(
      match,
      { side: "home" },
      { side: "home", actionTypeId: "pass", adjective: "inaccurate" },
      { side: "away", actionTypeId: "foul" },
    ),
    null,
  );
  expect(sides).toEqual(["home", "away"]);
  expect(figures.map(({ key, home, away }) => [key, home?.count, away?.count])).toEqual([
    ["shots", 1, 0],
    ["passes", 1, undefined],
    ["passRate", 1, undefined],
    ["losses", 1, undefined],
  ]);
  expect(others.map(({ action }) => action.id)).toEqual(["foul"]);
});

test("an own goal is no shot, and is listed for the side that it counts for", () => {
  const tables = tagged(
    match,
    { side: "home", actionTypeId: "penalty", adjective: "goal", clockMs: 2 },
    { side: "away", actionTypeId: "ownGoal", clockMs: 1 },
    { adjective: "goal" },
  );
  const { home, away } = selectIncidents(tables);
  expect(home.goals.map(({ isOwnGoal }) => isOwnGoal)).toEqual([true, false]);
  expect(away.goals).toEqual([]);
  expect(countOf(selectStatistics(tables, null).away.team, { figure: "shots" }).count).toBe(0);
});

test("the unfinished are the events with no team, and the shots with no adjective", () => {
  const tables = tagged(
    match,
    { side: "home", adjective: "goal" },
    { side: "home" },
    { actionTypeId: "foul" },
  );
  expect(select(tables, selectionOf({ unfinished: true })).map(({ id }) => id)).toEqual([2, 3]);
});
