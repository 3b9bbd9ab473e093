import type { clock as english } from "@/i18n/en/clock";

export const clock = {
  period: {
    halves: { p1: "Primera parte", p2: "Segunda parte", p3: "Prórroga 1", p4: "Prórroga 2" },
    quarters: {
      p1: "Primer cuarto",
      p2: "Segundo cuarto",
      p3: "Tercer cuarto",
      p4: "Último cuarto",
    },
  },
  periodCode: {
    halves: { p1: "1T", p2: "2T", p3: "PR1", p4: "PR2" },
    quarters: { p1: "C1", p2: "C2", p3: "C3", p4: "C4" },
  },
} satisfies typeof english;
