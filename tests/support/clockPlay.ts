import * as clock from "@/rules/clock/clock";
import { guessMend } from "@/rules/clock/guess";
import { setClock } from "@/rules/clock/setting";
import { giveStartTimes, type Mend } from "@/rules/clock/startTimes";
import { realignWithClock } from "@/rules/clock/undoing";
import { applyChange, type Change } from "@/rules/core/change";
import type { MatchEvent, Period, Tables } from "@/rules/core/model";
import { orient, type Point } from "@/rules/core/pitch";
import { MINUTE } from "@/rules/core/time";
import { swapEnds, turnLocations, locatedFrom } from "@/rules/match/ends";
import { minutesPlayed } from "@/rules/match/minutes";
import { undoOf } from "@/rules/safety/undo";
import { emptyMatch, KICKOFF, member } from "./matches";
import { tagged } from "./tagged";

const EMPTY = emptyMatch();
const [SHOT] = tagged(EMPTY, {}).events;

/** The steady time this many minutes after the true kickoff. */
export const minute = (minutes: number) => KICKOFF + Math.round(minutes * MINUTE);

/** An analyst at the clock's rules, with no screens. Times are minutes after the true kickoff. */
export class Scout {
  tables: Tables;
  now = KICKOFF;
  /** The way back from each change to the clock, the latest last. */
  undos: (() => void)[] = [];

  constructor(tables = EMPTY) {
    this.tables = tables;
  }

  get match() {
    return this.tables.matches[0];
  }

  at(minutes: number) {
    this.now = minute(minutes);
    return this;
  }

  apply(change: Change) {
    this.tables = applyChange(this.tables, change);
    return this;
  }

  change(rule: (tables: Tables, now: number) => Change) {
    const [before, at] = [this.tables, this.now];
    const change = rule(before, at);
    const undo = undoOf(before, change, (back) => realignWithClock(back, { before, change, at }));
    this.undos.push(() => this.apply(undo(this.tables)));
    return this.apply(change);
  }

  /** The main button. */
  press() {
    const next = clock.periodToStart(this.match);
    if (next) return this.change((tables, now) => clock.startPeriod(tables, next, now));
    return this.change(this.match.runningSince === null ? clock.startClock : clock.pauseClock);
  }

  start = () => this.change(clock.startClock);
  finish = () => this.change(clock.finishMatch);
  choose = (period: Period) => this.change((all, now) => clock.switchPeriod(all, period, now));
  mend = (mend: Mend) => this.change((all, now) => giveStartTimes(all, mend, now));
  guess = () => guessMend(this.tables, this.now);
  set = (minutes: number, shift = false) =>
    this.change((all, now) => setClock(all, minutes * MINUTE, shift, now));

  began(...starts: (number | null | undefined)[]) {
    const given = starts.flatMap((at, index) =>
      at === undefined ? [] : [[index + 1, at === null ? null : minute(at)]],
    );
    return this.mend({ starts: Object.fromEntries(given) });
  }

  swap(turning = false) {
    const period = this.match.currentPeriod;
    const placed = turning ? locatedFrom(this.tables, period) : [];
    return this.apply(swapEnds(this.tables, period, turning)).apply(turnLocations(placed));
  }

  /** Tags a shot, at the point `seen` of the pitch on screen. */
  tag(seen?: Point, fields: Partial<MatchEvent> = {}) {
    const time = clock.liveTime(this.tables, this.now);
    const place = seen && orient(seen, this.match.homeAttacksLeft.includes(time.period));
    const id = (this.tables.events.at(-1)?.id ?? 0) + 1;
    const event = { ...SHOT, id, ...time, ...place, createdAt: this.now, ...fields };
    return this.apply({ events: { put: [event] } });
  }

  tagAt(...minutes: number[]) {
    for (const each of minutes) this.at(each).tag();
    return this;
  }

  /** Each event's period, and its time in minutes. */
  times() {
    return this.tables.events.map(({ period, clockMs }) => [period, clockMs / MINUTE]);
  }

  reading() {
    const { period, clockMs } = clock.liveTime(this.tables, this.now);
    return [period, clockMs / MINUTE];
  }

  /** A starter's minutes played. */
  minutes() {
    const played = minutesPlayed(this.tables, null, clock.liveTime(this.tables, this.now));
    return played.get(member(this.tables, "home", 1).id);
  }
}
