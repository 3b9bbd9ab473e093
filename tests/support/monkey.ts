import type { JSHandle } from "@playwright/test";
import { MINUTE, SECOND } from "@/rules/core/time";
import { holdTimeAt } from "@/tests/support/clock";
import { scrollByFinger, type Analyst } from "./analyst";
import { audit } from "./audit";
import { PHONE } from "./browser";
import { Dice } from "./dice";
import { failWrites, fillStorage, freeStorage } from "./faults";
import { KICKOFF } from "./matches";
import { openEyes, type Control } from "./monkeyEyes";
import { expect } from "./test";
import { shifted, Thumb, type Point } from "./thumb";
import { textsFor, TYPED } from "./typedTexts";

type Eyes = JSHandle<ReturnType<typeof openEyes>>;

const SCREENS = [
  PHONE.viewport,
  { width: 844, height: 390 },
  { width: 360, height: 640 },
  { width: 1180, height: 820 },
];
/** How much the monkey likes some kinds of control, however often it has used them. */
const LIKINGS: [kinds: RegExp, weight: number][] = [
  [/^(cell--|player--|pitch|adjective|board|card-yellow)$/, 3],
  [/^(confirm|toast-action|unsaved-retry|quick-booking|quick-substitution|log-row)$/, 0.7],
  // These lead away.
  [/^(back|tab-|unnamed|toast-dismiss|language-|reset-app|load-sample|retag-sample)/, 0.08],
];
/** After this many moves away from its screen, it heads back. */
const LEASH = 12;
const DRAGGED = /^(cell--|player--|board|pitch|video-scrubber|log-row|spot--|slot--)$/;

/** Touches whatever is on screen, as its dice say, with one real finger. */
export class Monkey {
  /** What it has done, in order. */
  readonly moves: string[] = [];
  private readonly uses = new Map<string, number>();
  private readonly analyst: Analyst;
  private readonly dice: Dice;
  private now = KICKOFF;
  private mendDisk: (() => Promise<unknown>) | undefined;

  constructor(analyst: Analyst, seed: number) {
    this.analyst = analyst;
    this.dice = new Dice(seed);
  }

  /**
   * Makes this many moves, from the screen that `way` led to and that shows `landmark`. Then the app
   * is killed, started again and audited.
   */
  async roam(way: readonly string[], landmark: string, count: number) {
    const { analyst, dice } = this;
    const eyes = await analyst.page.evaluateHandle(openEyes);
    const thumb = await Thumb.of(analyst);
    for (let [move, strayed] = [0, 0]; move < count; move++) {
      // The last move's write comes first.
      await eyes.evaluate(({ settle }) => settle());
      if (dice.chance(this.mendDisk ? 0.25 : 0.04)) await this.upsetDisk();
      if (dice.chance(0.15)) await this.wait(eyes);
      const controls = await this.look(eyes);
      strayed = (await analyst.find(landmark).count()) > 0 ? 0 : strayed + 1;
      const chosen = (strayed > LEASH && this.wayBack(controls, way)) || this.choose(controls);
      if (dice.chance(0.025)) await this.rotate();
      else await this.touch(eyes, thumb, chosen, controls.indexOf(chosen));
    }
    await this.look(eyes);
    this.moves.push("restart");
    await analyst.page.setViewportSize(PHONE.viewport);
    await analyst.restart();
    this.mendDisk = undefined;
    await audit(analyst);
    await freeStorage(analyst);
  }

  private async look(eyes: Eyes) {
    const { controls, garbled } = await eyes.evaluate(({ look }) => look());
    expect(
      controls.map(({ name }) => name),
      "a screen could not be drawn",
    ).not.toContain("back-to-home");
    expect(garbled).toBeUndefined();
    expect(controls, "a screen with no way on").not.toEqual([]);
    return controls;
  }

  private async upsetDisk() {
    const { analyst, mendDisk } = this;
    const trouble = mendDisk ? "works" : this.dice.any(["fails", "fails", "is full"]);
    this.moves.push(`the disk ${trouble}`);
    this.mendDisk = undefined;
    if (mendDisk) await mendDisk();
    else if (trouble === "fails") this.mendDisk = await failWrites(analyst);
    else this.mendDisk = await fillStorage(analyst).then(() => () => freeStorage(analyst));
  }

  private async wait(eyes: Eyes) {
    const ms = this.dice.any([SECOND, 4 * SECOND, MINUTE, 7 * MINUTE, 25 * MINUTE]);
    this.moves.push(`wait ${ms / SECOND} s`);
    await holdTimeAt(this.analyst.page, (this.now += ms));
    await eyes.evaluate((it, passed) => it.runOutTimers(passed), ms);
  }

  private async rotate() {
    const screen = this.dice.any(SCREENS);
    this.moves.push(`turn to ${screen.width}×${screen.height}`);
    await this.analyst.page.setViewportSize(screen);
  }

  private wayBack(controls: Control[], way: readonly string[]) {
    return [...way, "unsaved-retry", "back", "tab-home", "follow-list", "sheet-close"]
      .map((name) => controls.find((control) => control.name === name))
      .find(Boolean);
  }

  /** A kind of control first, favouring those least used, so that forty rows hide no one button. */
  private choose(controls: Control[]) {
    const kind = this.dice.weighted(
      [...new Set(controls.map((one) => one.kind))],
      (each) =>
        LIKINGS.find(([kinds]) => kinds.test(each))?.[1] ?? 1 / (1 + (this.uses.get(each) ?? 0)),
    );
    this.uses.set(kind, (this.uses.get(kind) ?? 0) + 1);
    return this.dice.any(controls.filter((one) => one.kind === kind));
  }

  private async touch(eyes: Eyes, thumb: Thumb, chosen: Control, index: number) {
    const { analyst, dice } = this;
    const control = await eyes.evaluateHandle((it, at) => it.control(at), index);
    await control.evaluate(scrollByFinger);
    const box = await control.evaluate((it) => it.getBoundingClientRect().toJSON() as DOMRect);
    const { width, height } = analyst.page.viewportSize()!;
    const onGlass = ({ x, y }: Point) => ({
      x: Math.round(Math.min(width - 1, Math.max(1, x))),
      y: Math.round(Math.min(height - 1, Math.max(1, y))),
    });
    // The finger lands on whatever is uppermost there, be it a toast or the sheet.
    const at = onGlass(
      shifted(box, box.width * dice.within(0.1, 0.9), box.height * dice.within(0.1, 0.9)),
    );
    const note = (how: string) => this.moves.push(`${how} ${chosen.name} at ${at.x},${at.y}`);

    if (dice.chance(DRAGGED.test(chosen.kind) ? 0.45 : 0.04)) {
      const [across, down] = dice.any([
        [0, -40],
        [0, 40],
        [-160, 0],
        [dice.within(-200, 200), dice.within(-200, 200)],
      ]);
      const to = onGlass(shifted(at, across!, down!));
      note(`slide to ${to.x},${to.y} from`);
      await thumb.down(at);
      await thumb.moveTo(to);
      await thumb.up();
    } else if (dice.chance(0.12)) {
      note("bounce on");
      await analyst.bounceAt(at, dice.within(40, 150));
    } else {
      note("tap");
      await thumb.tap(at);
    }
    if (chosen.takesText) await this.type(chosen.name);
  }

  /** Into the field that has the focus, if any has. */
  private async type(field: string) {
    const { dice } = this;
    const { keyboard } = this.analyst.page;
    const text = dice.any(dice.chance(0.75) ? textsFor(field) : Object.values(TYPED).flat());
    const [replaces, submits] = [dice.chance(0.85), dice.chance(0.25)];
    if ((await this.analyst.page.locator("input:focus, textarea:focus").count()) === 0) return;
    this.moves.push(`type ${JSON.stringify(text.slice(0, 50))}${submits ? " and Enter" : ""}`);
    if (replaces) await keyboard.press("ControlOrMeta+A");
    await (text ? keyboard.insertText(text) : keyboard.press("Backspace"));
    if (submits) await keyboard.press("Enter");
  }
}
