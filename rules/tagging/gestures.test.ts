import * as fc from "fast-check";
import { isSlide, readFlick } from "./gestures";

const from = { x: 100, y: 100 };

test("a thumb that rolls up to 12 points neither flicks nor slides", () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(share, share, (reach, turn) => {
      const angle = 2 * Math.PI * turn;
      const to = { x: 100 + 12 * reach * Math.cos(angle), y: 100 + 12 * reach * Math.sin(angle) };
      expect([readFlick(from, to, null), isSlide(from, to)]).toEqual([null, false]);
    }),
    { seed: 1 },
  );
});

test("up is a success and down a failure, until the thumb is back where it landed", () => {
  expect(readFlick(from, { x: 120, y: 70 }, null)).toBe("success");
  expect(readFlick(from, { x: 100, y: 130 }, "success")).toBe("failure");
  expect(readFlick(from, { x: 100, y: 118 }, "failure")).toBe("failure");
  expect(readFlick(from, { x: 103, y: 104 }, "failure")).toBeNull();
  expect(readFlick(from, { x: 190, y: 70 }, null)).toBeNull();
});
