import type { CDPSession } from "@playwright/test";
import type { Analyst } from "./analyst";

export type Point = { x: number; y: number };

export const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
export const shifted = ({ x, y }: Point, across: number, down: number) => ({
  x: x + across,
  y: y + down,
});

/** How far a flick goes. The app reads one from 24 points. */
const FLICK = 40;
/** A slide goes at least this far from its shirt, even if it then comes back. */
const SLIDE = 40;
const STEPS = 3;

/** One real finger, which keeps count of its work. */
export class Thumb {
  touches = 0;
  /** Movements that end on a target: every touch, and every slide. A flick needs no aim. */
  aimed = 0;
  /** In points, on the glass and above it. */
  travel = 0;
  /** Where it lands, given where it aims; and where it has rolled to when a tap lifts. */
  land = (aim: Point) => aim;
  roll = (from: Point) => from;
  private at: Point | undefined;
  private readonly analyst: Analyst;
  private readonly input: CDPSession;

  constructor(analyst: Analyst, input: CDPSession) {
    this.analyst = analyst;
    this.input = input;
  }

  static async of(analyst: Analyst) {
    return new Thumb(analyst, await analyst.page.context().newCDPSession(analyst.page));
  }

  private go(to: Point) {
    this.travel += this.at ? distance(this.at, to) : 0;
    this.at = to;
  }

  async down(aim: Point) {
    const point = this.land(aim);
    await this.analyst.outwaitBounce(point);
    this.touches += 1;
    this.aimed += 1;
    this.go(point);
    await this.input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point] });
    return point;
  }

  async moveTo(to: Point, steps = STEPS) {
    const from = this.at!;
    const path = Array.from({ length: steps }, (_, at) =>
      shifted(from, ((to.x - from.x) * (at + 1)) / steps, ((to.y - from.y) * (at + 1)) / steps),
    );
    this.go(to);
    await Promise.all(
      path.map((point) =>
        this.input.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] }),
      ),
    );
  }

  async up() {
    await this.input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    this.analyst.lastTouch = this.at;
  }

  async tap(aim: Point) {
    const point = await this.down(aim);
    const rolled = this.roll(point);
    if (rolled !== point) await this.moveTo(rolled, 1);
    await this.up();
  }

  async flick(aim: Point, way: "up" | "down") {
    await this.moveTo(shifted(await this.down(aim), 0, way === "up" ? -FLICK : FLICK));
    await this.up();
  }

  /** `to` is asked for once the thumb is down, when the pitch has come up beneath it. */
  async slide(aim: Point, to: () => Promise<Point>) {
    const from = await this.down(aim);
    const target = await to();
    if (distance(from, target) < SLIDE)
      await this.moveTo(shifted(from, from.x > 100 ? -SLIDE : SLIDE, 0));
    this.aimed += 1;
    await this.moveTo(target);
    await this.up();
  }
}
