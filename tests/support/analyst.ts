import type { Page } from "@playwright/test";
import type { Tables } from "@/rules/model";
import { fromStored, toStored } from "./matches";

/** Uses the web build as a person would: by touch, and only on what can be seen. */
export class Analyst {
  readonly page: Page;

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
    for (const testId of testIds) await this.find(testId).tap();
  }

  /** Answers the open dialog, whose buttons have the same ids as a form's. */
  async answer(testId: "confirm" | "cancel") {
    await this.page.getByRole("dialog").getByTestId(testId).tap();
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
    const point = await this.pointOn("pitch", x, y);
    await this.page.touchscreen.tap(point.x, point.y);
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
    await this.page.reload();
    await this.find("tab-home").waitFor();
  }

  /** Opens Scouting on `tables`, with the named grid. */
  async scout(tables: Tables, grid = "Full") {
    await this.open(tables);
    await this.tap("tab-scouting", "grid-switcher", `grid-${grid}`);
  }

  /** What is on disk now, read with the app's own repository. */
  async stored() {
    return fromStored(await this.page.evaluate(() => ({ ...localStorage })));
  }

  /** Swipes a control to the left with a finger. */
  async swipeLeft(control: ReturnType<Analyst["find"]>) {
    const { x, y, width, height } = (await control.boundingBox())!;
    const steps = Array.from({ length: 12 }, (_, at) => width * (0.9 - at * 0.07));
    await this.drag(steps.map((along) => ({ x: x + along, y: y + height / 2 })));
  }

  /** One finger through these points on screen. */
  async drag(points: { x: number; y: number }[]) {
    const input = await this.page.context().newCDPSession(this.page);
    for (const [at, point] of points.entries()) {
      const type = at === 0 ? "touchStart" : "touchMove";
      await input.send("Input.dispatchTouchEvent", { type, touchPoints: [point] });
    }
    await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await input.detach();
  }
}
