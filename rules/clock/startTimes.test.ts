import type { Booking } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import { minute, Scout } from "@/tests/support/clockPlay";
import { member, sampleMatch } from "@/tests/support/matches";

const LEFT = { x: 0.125, y: 0.75 };
const RIGHT = { x: 0.875, y: 0.25 };
const places = ({ tables }: Scout) => tables.events.map(({ x, y }) => ({ x, y }));
const accept = (scout: Scout) => scout.mend(scout.guess()!);

test("a late start and a forgotten half time are mended together, after a pause too", () => {
  const scout = new Scout().tagAt(0, 3).at(5).press().tagAt(20, 46, 62, 70).at(71).press();
  expect(scout.guess()).toEqual({ slip: "missedKickoff", starts: { 1: minute(0), 2: minute(62) } });
  accept(scout);
  expect(scout.times().join(" ")).toBe("1,0 1,3 1,20 1,46 2,0 2,8");
  expect([scout.reading(), scout.minutes(), scout.guess()]).toEqual([[2, 9], 54, null]);
});

test("the first half can still be mended after the second was, and after the match", () => {
  const scout = new Scout().at(5).press().tagAt(20, 46, 62, 70);
  accept(scout).at(110).finish().at(2000).began(0);
  expect(scout.times().join(" ")).toBe("1,20 1,46 2,0 2,8");
  expect([scout.reading(), scout.match.status, scout.minutes()]).toEqual([[2, 48], "finished", 90]);
});

test.each([
  ["not swapped", () => undefined],
  ["swapped", (scout: Scout) => scout.swap()],
  ["swapped with every place turned", (scout: Scout) => scout.swap(true)],
])("shots after a forgotten half time stay where they were tapped, with ends %s", (_, swap) => {
  const scout = new Scout().press().at(10).tag(RIGHT).at(63).tag(LEFT);
  swap(scout);
  scout.at(64).tag(LEFT).at(65).tag(LEFT);
  const before = scout.tables;
  scout.began(undefined, 62);
  expect(places(scout)).toEqual([RIGHT, RIGHT, RIGHT, RIGHT]);
  expect(scout.match.homeAttacksLeft).toEqual([2, 4]);

  scout.at(66).tag(LEFT).undos.at(-1)!();
  expect(scout.tables.events.slice(0, 4)).toEqual(before.events);
  expect(places(scout)[4]).toEqual(places(scout)[3]);
});

test("every tag on a stopped clock gets its time from setting it, however long the lulls", () => {
  const scout = new Scout().tagAt(2, 4, 15).at(16).set(16);
  expect(accept(scout).times().join(" ")).toBe("1,2 1,4 1,15");
  expect(scout.at(17).reading()).toEqual([1, 17]);
});

test("a last event tagged after the pause stays in its period, however short the break", () => {
  for (const restart of [49, 62]) {
    const scout = new Scout().press().at(47).press().tagAt(47.25).at(restart).press();
    expect(scout.tagAt(restart + 1).guess()).toBeNull();
    expect(scout.began(0, restart).times().join(" ")).toBe("1,47 2,1");
  }
});

test("3:00 typed for 13:00 leaves the mend open", () => {
  const scout = new Scout().tagAt(1, 3, 5, 8, 12).at(13).set(3).began(10);
  expect(scout.times().join(" ")).toBe("1,0 1,0 1,0 1,0 1,2");
  expect(accept(scout.set(13)).times().join(" ")).toBe("1,1 1,3 1,5 1,8 1,12");
});

test.each([
  ["while still in it", () => undefined],
  ["after going back", (scout: Scout) => scout.choose(2)],
  ["after starting the right one", (scout: Scout) => scout.choose(2).press()],
])("extra time chosen for the second half is mended %s", (_, notice) => {
  const scout = new Scout().press().at(10).tag(RIGHT).at(47).press().at(62).choose(3).press();
  notice(scout.at(63).tag(LEFT).at(65).tag(LEFT).at(66));
  expect(accept(scout).times().join(" ")).toBe("1,10 2,1 2,3");
  expect(places(scout)).toEqual([RIGHT, RIGHT, RIGHT]);
  expect([scout.at(67).reading(), scout.minutes()]).toEqual([[2, 5], 50]);
});

test("a period started by mistake for 40 s kicks off at 00:00", () => {
  const scout = new Scout().press().at(47).press().at(50).press().at(50.7).choose(1);
  scout.tagAt(51).at(62).press().tagAt(63);
  expect(scout.began(0, 62).times().join(" ")).toBe("1,47 2,1");
  expect(scout.reading()).toEqual([2, 1]);
});

test("one more tap at full time adds no minutes", () => {
  const scout = new Scout().press().at(47).press().at(62).press().at(110).press().press();
  expect(scout.at(110.5).finish().minutes()).toBe(90);
});

test("a shift moves what the live clock timed in this period, and nothing else", () => {
  const scout = new Scout().press().tagAt(10).at(47).press().at(62).press().tagAt(63);
  scout.tag(undefined, { timedBy: "video" }).tag(undefined, { timedBy: "hand" });
  expect(scout.at(64).set(4, true).times().join(" ")).toBe("1,10 2,3 2,1 2,1");
  expect(scout.choose(1).set(48, true).times().join(" ")).toBe("1,11 2,3 2,1 2,1");
});

test("a shift keeps a pause, unless the time put on covers play tagged in it", () => {
  const paused = () => new Scout().press().tagAt(0.5).at(1).press();
  const kept = paused().at(11).press().tagAt(12).set(4, true);
  expect(kept.times().join(" ")).toBe("1,2.5 1,4");
  const covered = paused().tagAt(2, 3).at(4).set(4, true);
  expect(covered.times().join(" ")).toBe("1,0.5 1,2 1,3");
});

test("a pause is kept until it is called a slip, or said to have ended sooner", () => {
  const scout = new Scout().press().tagAt(5).at(10).press().tagAt(13, 14).at(15).press().tagAt(16);
  expect(scout.guess()).toMatchObject({ resumed: { [minute(10)]: minute(13) } });
  expect(accept(scout).times().join(" ")).toBe("1,5 1,10 1,11 1,13");
  expect(scout.began(-1).times().join(" ")).toBe("1,6 1,11 1,12 1,14");
  scout.mend({ starts: {}, resumed: { [minute(10)]: minute(10) } });
  expect([scout.times().join(" "), scout.reading()]).toEqual(["1,6 1,14 1,15 1,17", [1, 17]]);
});

test("a period of which nothing is said keeps its entries, though its clock was set", () => {
  const scout = new Scout().press().tagAt(10).at(22).set(20).tagAt(32).at(49).press();
  scout.at(66).press().tagAt(67).began(undefined, 64);
  expect(scout.times().join(" ")).toBe("1,10 1,30 2,3");
});

test("a card entered while waiting for the second half stays at its kickoff", () => {
  const scout = new Scout().at(5).press().at(47).choose(2).at(55);
  const card: Booking = {
    kind: "booking",
    id: 9,
    matchId: scout.match.id,
    period: 2,
    clockMs: 0,
    createdAt: scout.now,
    playerId: member(scout.tables, "home", 7).id,
    card: "yellow",
    automatic: false,
  };
  scout.apply({ bookings: { put: [card] } }).began(0);
  expect([scout.reading(), scout.minutes()]).toEqual([[2, 0], 45]);
  expect(scout.at(64).press().began(0, 62).tables.bookings).toEqual([card]);
});

test("starts that would pile entries up, lie ahead or come out of order are refused", () => {
  const scout = new Scout().press().tagAt(1, 2).at(47).press().at(62).press().tagAt(63, 64, 70);
  expect(() => scout.began(5)).toThrow("clock.pileUp");
  expect(() => scout.began(0, 66)).toThrow("clock.pileUp");
  expect(() => scout.began(0, 71)).toThrow("clock.starts.ahead");
  expect(() => scout.began(undefined, -1)).toThrow("clock.starts.outOfOrder");
});

test("the sample's entries were never timed by the clock, and stay", () => {
  const sample = sampleMatch();
  const scout = new Scout(sample).at(10);
  expect(scout.guess()).toBeNull();
  expect(scout.began(-70, -5).tables).toEqual({ ...sample, matches: [scout.match] });
});

test("a change is not undone while a later one stands, and is right long after", () => {
  const scout = new Scout().press().at(20).choose(2).tagAt(21).at(22).press().tagAt(23).set(9);
  const [, switched, started, set] = scout.undos;
  for (const undo of [switched, started]) expect(undo).toThrow("refusal.changedSince");
  scout.tagAt(80);
  for (const undo of [set, started, switched]) undo();
  expect([scout.times().join(" "), scout.reading()]).toEqual(["1,21 1,23 1,80", [1, 80]]);

  const finished = new Scout().press().at(30).press().finish().set(31);
  expect(finished.undos[2]).toThrow("refusal.changedSince");
  expect(finished.match.clockMs).toBe(31 * MINUTE);
});
