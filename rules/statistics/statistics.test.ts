import * as fc from "fast-check";
import { PERIODS, SIDES, type Tables } from "@/rules/core/model";
import { KICKOFF, MINUTE, SECOND } from "@/rules/core/time";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import { select, selectionOf } from "@/rules/log/selection";
import type { Span } from "@/rules/log/span";
import { NONE } from "@/rules/log/subject";
import { OWNERS } from "@/rules/match/owner";
import { selectSquads } from "@/rules/match/squads";
import { selectPlay } from "@/rules/tagging/play";
import { playedMatch } from "@/tests/statistics/records";
import { Dice } from "@/tests/support/dice";
import { emptyMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { playerCountLines, teamLines } from "./counts";
import { selectScored } from "./goals";
import { PLAYER_FIGURES, playerLines, readingsOf } from "./players";
import { standoutsOf } from "./standouts";
import { selectStatistics } from "./statistics";
import { cellOf, summarise } from "./summary";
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
      { actionTypeId: "reception" },
      { actionTypeId: "reception" },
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
  time.map((at): Span => ({ kind: "after", at, now: KICKOFF })),
);

const full = playedMatch(22);

/** Some of a whole match: by team, period, action and player, and at random, with details left out. */
function anyPart(seed: number): Tables {
  const dice = new Dice(seed);
  const kept = new Map<string, boolean>();
  const keeps = (key: string, share: number) =>
    kept.get(key) ?? kept.set(key, dice.chance(share)).get(key);
  const [tagging, naming, placing] = [
    dice.any([1, 1, 0.3, 0.03]),
    dice.any([1, 1, 0.5]),
    dice.any([1, 1, 0.5]),
  ];
  const events = full.events
    .filter(({ teamId, period, actionTypeId, adjective, playerId }) =>
      keeps("one player", 0.1)
        ? playerId === full.events[0]!.playerId
        : keeps(`${teamId} ${period}`, 0.85) &&
          keeps(`${teamId} ${actionTypeId} ${adjective}`, 0.8) &&
          dice.chance(tagging),
    )
    .map((event) => ({
      ...event,
      ...(!dice.chance(naming) && { playerId: null }),
      ...(!dice.chance(placing) && { x: null, y: null }),
    }));
  return { ...full, events };
}

/** The figures of Summary and Players, by the team that they are shown for. */
function figuresOn(tables: Tables, span: Span | null) {
  const { sides, rows, own } = summarise(tables);
  const standouts = standoutsOf(tables, span, KICKOFF);
  return SIDES.flatMap((side) => {
    const whose = { side, span };
    const cells = sides.includes(side)
      ? [...rows, ...own].map((row) => cellOf(tables, row, whose))
      : [];
    const lines = [
      ...playerLines(tables, whose, KICKOFF, PLAYER_FIGURES)
        .slice(0, 3)
        .map(({ readings }) => readings),
      readingsOf(tables, PLAYER_FIGURES, { ...whose, playerId: NONE }),
      readingsOf(tables, PLAYER_FIGURES, whose),
    ];
    return [
      ...cells.flatMap(({ reading, before }) => [reading, before]),
      ...standouts.filter((it) => it.side === side).map(({ reading }) => reading),
      ...lines.flatMap((readings) => Object.values(readings)),
    ].flatMap((reading) => (reading ? { side, reading } : []));
  });
}

/** Every number that Summary, Players and Counts show. */
function readingsOn(tables: Tables, span: Span | null): Reading[] {
  const statistics = selectStatistics(tables, span);
  return [
    ...figuresOn(tables, span).map(({ reading }) => reading),
    ...selectTimeline(tables).flatMap((period) =>
      period.bins.flatMap((bin) =>
        OWNERS.map((side) => ({
          count: bin.counts[side],
          selection: { span: spanOfBin(period, bin), side, figure: "events" as const },
        })),
      ),
    ),
    ...teamLines(statistics, tables.categories).flatMap((line) =>
      "subject" in line ? OWNERS.map((owner) => countOf(statistics[owner].team, line.subject)) : [],
    ),
    ...playerCountLines(statistics, selectSquads(tables)!, {}).map(({ tally }) =>
      countOf(tally, { figure: "events" }),
    ),
  ];
}

const someOfAMatch = fc.integer({ min: 1, max: 10_000 }).map(anyPart);

test("each number equals the length of the list that it opens", () => {
  const seen = new Set<unknown>();
  fc.assert(
    fc.property(fc.oneof(anyMatch, someOfAMatch), anySpan, (tables, span) => {
      const lengthOf = (parts: Reading["selection"]) => select(tables, selectionOf(parts)).length;
      const readings = readingsOn(tables, span);
      for (const { count, selection } of readings) if (count > 0) seen.add(selection.figure);
      const wrong = readings.filter(
        ({ count, successes, selection }) =>
          lengthOf(selection) !== count ||
          (successes !== undefined && lengthOf({ ...selection, outcome: "success" }) !== successes),
      );
      expect(wrong).toEqual([]);
    }),
    { seed: 14, numRuns: 40, endOnFailure: true },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(["possession", "ballsWon", "setPiece", "passesReceived"]),
  );
});

test("in any part of a match, no figure appears without its support", () => {
  const needed = new Set<string>();
  for (let seed = 1; seed <= 60; seed += 1) {
    const tables = anyPart(seed);
    const squads = selectSquads(tables)!;
    const all = selectPlay(tables).entries.filter((entry) => entry.kind === "event");
    // The rules are worked out again here, from the events alone.
    const [home, away] = SIDES.map((side) => {
      const events = all.filter(({ teamId }) => teamId === squads[side].team.id);
      const others = events.filter(({ adjective }) => adjective !== "goal");
      const players = [...new Set(others.map(({ playerId }) => playerId))];
      const alone = others.length >= 10 && players.length === 1 ? players[0] : null;
      const isFollowed = (period: number) => {
        const own = events.filter((event) => event.period === period);
        const accurate = own.filter(
          (it) => it.actionTypeId === "pass" && it.adjective === "accurate",
        ).length;
        return accurate > 0 && (accurate + 1) * 2 * MINUTE > own.at(-1)!.clockMs - own[0]!.clockMs;
      };
      return { events, others, alone, isFollowed };
    });
    for (const { side, reading } of figuresOn(tables, null)) {
      const [own, other] = side === "home" ? [home!, away!] : [away!, home!];
      const { figure, zone, rated, playerId, periods } = reading.selection;
      const covered = periods ?? [...new Set(all.map(({ period }) => period))];
      const listed = (parts: Reading["selection"]) =>
        select(
          tables,
          selectionOf({ side, figure, actionId: reading.selection.actionId, ...parts }),
        );
      const needs = (rule: string, applies: unknown, holds: () => unknown) => {
        if (!applies) return;
        needed.add(rule);
        if (!holds()) throw new Error(`Seed ${seed}: ${JSON.stringify(reading)} lacks ${rule}`);
      };
      const isOneOf = (...figures: string[]) => figures.includes(figure ?? "");
      const followed = () => own.alone || covered.every(own.isFollowed);
      needs(
        "more than goals",
        isOneOf("shots"),
        () => own.others.length > 0 || other.events.length === 0,
      );
      needs(
        "following",
        isOneOf("passes", "ballKept", "chancesCreated", "passesReceived", "intoFinalThird"),
        followed,
      );
      needs(
        "both followed",
        isOneOf("possession", "ballsWon", "setPiece", "afterLoss", "openPlay", "lossesToShots"),
        () => [own, other].every((team) => !team.alone && covered.every(team.isFollowed)),
      );
      needs("a corner", isOneOf("setPiece", "openPlay"), () =>
        all.some((it) => it.actionTypeId === "corner"),
      );
      needs("a true loss", isOneOf("losses"), () =>
        own.events.some((it) => it.actionTypeId === "pass" && it.adjective === "inaccurate"),
      );
      needs(
        "both outcomes",
        rated,
        () => listed({ outcome: "success" })[0] && listed({ outcome: "failure" })[0],
      );
      needs("following, for a 0", reading.count === 0 && !isOneOf("shots"), followed);
      needs("places", zone ?? reading.xg, () => {
        const events = listed({});
        return events.filter((it) => "x" in it && it.x !== null).length >= 0.75 * events.length;
      });
      needs("his name", own.alone && figure !== "scored", () => playerId === own.alone);
    }
  }
  expect(needed.size).toBe(9);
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

test("an own goal is no shot, and is listed for the side that it counts for", () => {
  const tables = tagged(
    match,
    { side: "home", actionTypeId: "penalty", adjective: "goal", clockMs: 2 },
    { side: "away", actionTypeId: "ownGoal", clockMs: 1 },
    { adjective: "goal" },
  );
  expect(selectScored(tables)).toMatchObject([
    { side: "home", isOwnGoal: true },
    { side: "home", isOwnGoal: false },
  ]);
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
