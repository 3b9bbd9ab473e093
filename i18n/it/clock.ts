import type { clock as english } from "@/i18n/en/clock";

export const clock = {
  period: {
    halves: {
      p1: "Primo tempo",
      p2: "Secondo tempo",
      p3: "Supplementare 1",
      p4: "Supplementare 2",
    },
    quarters: { p1: "Primo quarto", p2: "Secondo quarto", p3: "Terzo quarto", p4: "Ultimo quarto" },
  },
  periodCode: {
    halves: { p1: "1T", p2: "2T", p3: "TS1", p4: "TS2" },
    quarters: { p1: "Q1", p2: "Q2", p3: "Q3", p4: "Q4" },
  },
} satisfies typeof english;
