import { readTimeOfDay } from "./typedTime";

const on = (day: number, hour: number, minute: number, second = 0) =>
  new Date(2026, 9, day, hour, minute, second).getTime();

test.each(["15:02:30", " 15.02.30 ", "150230", "15,02,30", "3:02:30", "3:02:30 p.m.", "3.02.30PM"])(
  "%s is the afternoon's kickoff",
  (typed) => expect(readTimeOfDay(typed, on(10, 16, 50))).toBe(on(10, 15, 2, 30)),
);

test("a kickoff before midnight is the day before", () => {
  expect(readTimeOfDay("23:30", on(11, 0, 40))).toBe(on(10, 23, 30));
});

test.each(["15", "15:2", "24:00", "15:60", "13:00 pm", "soon"])("%s is no time of day", (typed) =>
  expect(() => readTimeOfDay(typed, on(10, 16, 50))).toThrow("clock.starts.timeFormat"),
);
