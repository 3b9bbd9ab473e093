import { setTimeout } from "node:timers/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import type { Tables } from "@/rules/core/model";
import { fromStored, toStored } from "./matches";
import type { Point } from "./thumb";

/** A little more than the app's own 250 ms and 32 points. */
const BOUNCE_MS = 260;
const NEAR_POINTS = 40;

/** Brings a control into view in the lists that scroll. Runs in the page. */
export function scrollByFinger(control: Element) {
  for (let list = control.parentElement; list; list = list.parentElement) {
    const [box, frame] = [control.getBoundingClientRect(), list.getBoundingClientRect()];
    const { overflowX, overflowY } = getComputedStyle(list);
    if (/auto|scroll/.test(overflowY) && (box.top < frame.top || box.bottom > frame.bottom)) {
      list.scrollTop += (box.top + box.bottom - frame.top - frame.bottom) / 2;
    }
    if (/auto|scroll/.test(overflowX) && (box.left < frame.left || box.right > frame.right)) {
      list.scrollLeft += (box.left + box.right - frame.left - frame.right) / 2;
    }
  }
}

/** Keeps the app's 250 ms from running out between two taps, however slow the machine. In the page. */
function holdBounceTimer() {
  const usual = window.setTimeout;
  let held: (() => void) | undefined;
  window.setTimeout = (run, ms, ...rest) => {
    if (ms !== 250) return usual(run, ms, ...rest);
    held = run;
    return 0;
  };
  return async () => {
    // A browser follows a tap with a click, a moment later.
    await new Promise((done) => usual(done, 50));
    window.setTimeout = usual;
    held?.();
  };
}

/** Uses the web build as a person would: by touch, and only on what can be seen. */
export class Analyst {
  readonly page: Page;
  lastTouch: Point | undefined;

  constructor(page: Page) {
    this.page = page;
  }

  find(testId: string | RegExp) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.press(this.find(testId));
  }

  /** Scrolls to a control and gives a point on it. It fails if no finger can bring it into view. */
  async reach(control: Locator, x = 0.5, y = 0.5) {
    // A form may still be growing as its parts are measured.
    await expect(async () => {
      await control.evaluate(scrollByFinger);
      await expect(control).toBeInViewport({ timeout: 1000 });
    }).toPass({ timeout: 20_000 });
    const box = (await control.boundingBox())!;
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  /** One deliberate tap. */
  async press(control: Locator) {
    await this.outwaitBounce(await this.reach(control));
    await control.tap();
  }

  /** One deliberate tap at a point on screen. */
  async tapAt(point: Point) {
    await this.outwaitBounce(point);
    await this.page.touchscreen.tap(point.x, point.y);
  }

  /** Two taps on one spot, as a thumb that bounces makes them. */
  async bounce(control: Locator, gapMs = 40) {
    await this.bounceAt(await this.reach(control), gapMs);
  }

  async bounceAt(point: Point, gapMs: number) {
    await this.outwaitBounce(point);
    const input = await this.page.context().newCDPSession(this.page);
    // Sent without waiting for the page, which may be busy with the first tap.
    const tap = () => [
      input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point] }),
      input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
    ];
    const release = await this.page.evaluateHandle(holdBounceTimer);
    const first = tap();
    await setTimeout(gapMs);
    await Promise.all([...first, ...tap()]);
    await release.evaluate((run) => run());
    await input.detach();
  }

  /** A touch that follows another on the same spot waits, or the app would take it for a bounce. */
  async outwaitBounce(point: Point) {
    const last = this.lastTouch;
    this.lastTouch = point;
    if (!last || Math.hypot(point.x - last.x, point.y - last.y) > NEAR_POINTS) return;
    await this.page.evaluate((ms) => new Promise((done) => window.setTimeout(done, ms)), BOUNCE_MS);
  }

  /** Answers the open dialog, whose buttons have the same ids as a form's. */
  async answer(testId: "confirm" | "cancel") {
    await this.press(this.page.getByRole("dialog").getByTestId(testId));
  }

  async type(testId: string, text: string) {
    await this.find(testId).fill(text);
  }

  /** The point on screen at fractions of a control's box. */
  async pointOn(testId: string, x = 0.5, y = 0.5) {
    const box = (await this.find(testId).boundingBox())!;
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  async tapPitch(x: number, y: number) {
    await this.tapAt(await this.pointOn("pitch", x, y));
  }

  /** Opens the app: a fresh install, or a phone that already holds `tables`. */
  async open(tables?: Tables) {
    if (tables) {
      await this.page.goto("/metadata.json");
      await this.page.evaluate(
        (values) => {
          localStorage.clear();
          for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
        },
        await toStored(tables),
      );
    }
    await this.page.goto("/");
    await this.find("tab-home").waitFor();
  }

  async restart() {
    await this.written();
    await this.page.reload();
    await this.find("tab-home").waitFor();
  }

  /** Opens Scouting on `tables`, with the named grid. */
  async scout(tables: Tables, grid = "Full") {
    await this.open(tables);
    await this.tap("tab-scouting", "grid-switcher", `grid-${grid}`);
  }

  /** A change is written once its frame has been painted. */
  async written() {
    await this.page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => window.setTimeout(done))),
    );
  }

  /** What is on disk now, read with the app's own repository. */
  async stored() {
    await this.written();
    return fromStored(await this.page.evaluate(() => ({ ...localStorage })));
  }

  /** Swipes a control to the left with a finger. */
  async swipeLeft(control: ReturnType<Analyst["find"]>) {
    const { x, y, width, height } = (await control.boundingBox())!;
    const steps = Array.from({ length: 12 }, (_, at) => width * (0.9 - at * 0.07));
    await this.drag(steps.map((along) => ({ x: x + along, y: y + height / 2 })));
  }

  /** One finger through these points on screen. */
  async drag(points: Point[]) {
    await this.outwaitBounce(points[0]!);
    this.lastTouch = points.at(-1);
    const input = await this.page.context().newCDPSession(this.page);
    for (const [at, point] of points.entries()) {
      const type = at === 0 ? "touchStart" : "touchMove";
      await input.send("Input.dispatchTouchEvent", { type, touchPoints: [point] });
    }
    await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await input.detach();
  }
}
