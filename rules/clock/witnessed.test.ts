import type { Booking, Match } from "@/rules/core/model";
import { schemas } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import { undoOf } from "@/rules/safety/undo";
import { migrate } from "@/storage/migrations/migrate";
import { minute, Scout } from "@/tests/support/clockPlay";
import { member, sampleMatch } from "@/tests/support/matches";
import { doubtsAbout } from "./doubts";
import { giveStartTimes } from "./startTimes";
import { timelineOf } from "./witnessed";

/** The same match as an earlier format stored it, opened today. */
function storedBy(version: 1 | 2, scout: Scout, fields: object = {}) {
  const { timeline, periodsLeft, ...match } = scout.match;
  const row = { ...match, ...(version === 2 && { periodsLeft }), ...fields };
  const matches: Match[] = [schemas.matches.parse(migrate("matches", row, version))];
  const events = scout.tables.events.map((event) => ({ ...event, teamId: match.homeTeamId }));
  return Object.assign(new Scout({ ...scout.tables, matches, events }), { now: scout.now });
}

test.each([1, 2] as const)("a match of format %d is mended mid-match, and keeps its pause", (v) => {
  const scout = new Scout().at(5).press().tagAt(10).at(20).press().tagAt(21).at(23).press();
  scout.tagAt(24, 49).at(50).press().at(67).choose(2).press().tagAt(68);
  const old = storedBy(v, scout).at(69).began(0, 65);
  expect(old.times().join(" ")).toBe("1,10 1,20 1,21 1,46 2,3");
  expect([old.reading(), old.minutes()]).toEqual([[2, 4], 49]);
});

test("a card of format 1, which has no phone's time, moves with the events around it", () => {
  const scout = new Scout().press().tagAt(10, 62, 70).at(110).finish();
  const card: Booking = {
    kind: "booking",
    id: 9,
    matchId: scout.match.id,
    period: 1,
    clockMs: 65 * MINUTE,
    playerId: member(scout.tables, "home", 7).id,
    card: "yellow",
    automatic: false,
  };
  const old = storedBy(1, scout.apply({ bookings: { put: [card] } })).at(5000);
  old.mend(old.guess()!);
  expect(old.tables.bookings).toEqual([{ ...card, period: 2, clockMs: 3 * MINUTE }]);
  expect([old.reading(), old.minutes()]).toEqual([[2, 48], 90]);
});

test.each<[string, (scout: Scout) => Scout, number]>([
  ["started", (scout) => scout.press(), 2],
  ["set and left stopped", (scout) => scout.set(6), 0],
])("format 2's open offer, for a clock that was %s, comes back as a guess", (_, act, kickoff) => {
  const trueTimes = { since: minute(2), kickoffAt: minute(kickoff) };
  const old = storedBy(2, act(new Scout().tagAt(2, 4).at(6)), { trueTimes }).at(30);
  expect(old.guess()).toEqual({ slip: "lateStart", starts: { 1: minute(kickoff) } });
  expect(old.mend(old.guess()!).times()[1]).toEqual([1, 4 - kickoff]);
});

test("format 2's open offer after going back from a wrong period comes back as a guess", () => {
  const scout = new Scout().press().at(20).choose(2).tagAt(21).at(22).choose(1);
  const old = storedBy(2, scout, {
    periodsLeft: [{ period: 1, clockMs: 20 * MINUTE, runningAt: minute(20) }],
    trueTimes: { since: minute(20), kickoffAt: minute(0), restarts: true },
  });
  old.mend(old.guess()!);
  expect([old.times(), old.at(23).reading()]).toEqual([[[1, 21]], [1, 23]]);
});

test("tags added to the finished sample give it no start and no pause", () => {
  expect(timelineOf(new Scout(sampleMatch()).tagAt(1, 2).tables)).toEqual({
    starts: [],
    stops: [],
  });
});

const LEFT = { x: 0.125, y: 0.75 };
const RIGHT = { x: 0.875, y: 0.25 };

test.each<[string, (scout: Scout) => Scout, number[]]>([
  ["never", (scout) => scout.tag(RIGHT).at(63).tag(LEFT), [2, 4]],
  ["at kickoff", (scout) => scout.swap().tag(LEFT).at(63).tag(RIGHT), [1, 3]],
  ["after the break", (scout) => scout.tag(RIGHT).at(63).swap().tag(LEFT), [2, 4]],
  ["a shot late", (scout) => scout.tag(RIGHT).at(63).tag(LEFT).swap().tag(LEFT), [2, 4]],
  ["turning the places", (scout) => scout.tag(RIGHT).at(63).swap(true).tag(LEFT), [2, 4]],
  ["for each half", (scout) => scout.swap().tag(LEFT).at(63).swap().tag(RIGHT), [1, 3]],
])("the shots of format 2 tell that ends were swapped: %s", (_, play, ends) => {
  const scout = play(new Scout().press().at(10)).at(70);
  const old = storedBy(2, scout, { swaps: undefined }).began(0, 62);
  expect(old.tables.events).toMatchObject(scout.tables.events.map(() => RIGHT));
  expect(old.match.homeAttacksLeft).toEqual(ends);
});

test("a place of format 2 that is restored after such a mend is as it was", () => {
  const scout = new Scout().press().at(10).tag(RIGHT).at(63).swap().tag(LEFT).at(70);
  const old = storedBy(2, scout, { swaps: undefined });
  const deletion = { events: { remove: [1] } };
  const restore = undoOf(old.tables, deletion);
  old.apply(deletion).began(0, 62);
  expect(old.apply(restore(old.tables)).tables.events).toMatchObject([RIGHT, RIGHT]);
});

test("the preview says what an earlier format cannot tell, and only that", () => {
  const played = (actionTypeId: string) => new Scout().press().at(63).tag(LEFT, { actionTypeId });
  const doubts = ({ tables, now }: Scout) =>
    doubtsAbout(tables, giveStartTimes(tables, { starts: { 2: minute(62) } }, now));
  expect(doubts(played("pass"))).toEqual([]);
  expect(doubts(storedBy(2, played("shot")))).toEqual([]);
  expect(doubts(storedBy(2, played("pass")))).toEqual(["clock.doubt.swap"]);
  expect(doubts(storedBy(1, played("shot")))).toEqual(["clock.doubt.timedBy"]);
});
