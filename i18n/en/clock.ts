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
};
