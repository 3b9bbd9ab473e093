import { fitBoard, inMetres, touchedPoint } from "./boardFrame";

const ROOMS = [
  { width: 328, height: 420 },
  { width: 390, height: 310 },
];

test.each(ROOMS)("in %o, a mark is drawn under the finger that made it", (room) => {
  for (const view of ["pitch", "box"] as const) {
    const frame = fitBoard(room, view);
    const { x, y } = inMetres(frame, touchedPoint(frame, { x: 40, y: 130 }));
    expect(frame.margin + x * frame.scale).toBeCloseTo(40);
    expect(frame.margin + y * frame.scale).toBeCloseTo(130);
  }
});

test.each(ROOMS)("in %o, the penalty area is a closer view, with both corner flags", (room) => {
  const box = fitBoard(room, "box");
  expect(box.scale / fitBoard(room, "pitch").scale).toBeGreaterThan(1.5);
  for (const y of [0, 1]) {
    const flag = inMetres(box, { x: 1, y });
    expect(Math.min(flag.x, flag.y)).toBeGreaterThanOrEqual(0);
    expect(box.margin + flag.x * box.scale).toBeLessThan(room.width);
    expect(box.margin + flag.y * box.scale).toBeLessThan(room.height);
  }
});
