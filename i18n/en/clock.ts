import { LONGEST_PERIOD_MIN } from "@/rules/clock/format";

export const clock = {
  period: {
    halves: { p1: "First half", p2: "Second half", p3: "Extra time 1", p4: "Extra time 2" },
    quarters: {
      p1: "First quarter",
      p2: "Second quarter",
      p3: "Third quarter",
      p4: "Fourth quarter",
    },
  },
  periodCode: {
    halves: { p1: "1H", p2: "2H", p3: "ET1", p4: "ET2" },
    quarters: { p1: "Q1", p2: "Q2", p3: "Q3", p4: "Q4" },
  },
  timeField: "Time",
  reading: { match: "Match time · {{minute}}", period: "Period’s time · {{minute}}" },
  whichReading: "Is {{time}} the match time, as on TV, or the period’s own? Choose one.",
  pileUp_one: "That would put {{count}} entry {{time}} before kickoff.",
  pileUp_other: "That would pile {{count, number}} entries up at 00:00, before kickoff.",
  format: {
    playedIn: "Played in",
    halves: "Two halves",
    quarters: "Four quarters",
    periodLength: "Period length (minutes)",
    extraLength: "Each period of extra time (minutes)",
    wrongLength: `A period lasts a whole number of minutes, from 1 to ${LONGEST_PERIOD_MIN}.`,
  },
};
