import type { Locator } from "@playwright/test";
import type { Tables } from "@/rules/core/model";
import type { Analyst } from "./analyst";
import { holdTimeAt } from "./clock";
import { KICKOFF, seeded } from "./matches";
import { expect } from "./test";

/** A control to touch, or text to type into one. `dialog ID` is a button of the open dialog. */
export type Move = string | [testId: string, text: string];

/** A form may still be growing as its parts are measured, which moves its controls. */
async function restingPoint(analyst: Analyst, control: Locator, x: number, y: number) {
  const point = await analyst.reach(control, x, y);
  await analyst.page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
  const later = await analyst.reach(control, x, y);
  return later.x === point.x && later.y === point.y ? point : restingPoint(analyst, control, x, y);
}

/** Plays the moves with each touch once or doubled, at a seeded spot and gap. Gives what is stored. */
async function play(analyst: Analyst, tables: Tables, moves: Move[], doubled: boolean) {
  const random = seeded(5);
  await analyst.open(tables);
  for (const move of moves) {
    if (typeof move !== "string") {
      await analyst.type(...move);
      continue;
    }
    const [x, y, gap] = [0.1 + 0.8 * random(), 0.15 + 0.7 * random(), 40 + 110 * random()];
    const [, answer] = /^dialog (.*)/.exec(move) ?? [];
    const control = answer
      ? analyst.page.getByRole("dialog").getByTestId(answer)
      : analyst.find(move);
    const point = await restingPoint(analyst, control.first(), x, y);
    await (doubled ? analyst.bounceAt(point, gap) : analyst.tapAt(point));
  }
  await analyst.restart();
  // New rows get other ids each time.
  const known = JSON.stringify(tables);
  return JSON.parse(
    JSON.stringify(await analyst.stored()).replace(
      /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g,
      (id) => (known.includes(id) ? id : "new"),
    ),
  ) as Tables;
}

export async function expectSameWhenDoubled(analyst: Analyst, tables: Tables, moves: Move[]) {
  await holdTimeAt(analyst.page, KICKOFF);
  const single = await play(analyst, tables, moves, false);
  expect(await play(analyst, tables, moves, true)).toEqual(single);
  return single;
}
