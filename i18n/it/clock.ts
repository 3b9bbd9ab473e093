import type { clock as english } from "@/i18n/en/clock";
import { LONGEST_PERIOD_MIN } from "@/rules/clock/format";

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
  timeField: "Tempo",
  reading: { match: "Della partita · {{minute}}", period: "Del periodo · {{minute}}" },
  whichReading:
    "{{time}} è il tempo della partita, come in TV, o quello del periodo? Scegline uno.",
  pileUp_one: "Così {{count}} voce finirebbe {{time}} prima del calcio d’inizio.",
  pileUp_other: "Così {{count, number}} voci finirebbero a 00:00, prima del calcio d’inizio.",
  format: {
    playedIn: "Si gioca in",
    halves: "Due tempi",
    quarters: "Quattro quarti",
    periodLength: "Durata del periodo (minuti)",
    extraLength: "Ogni tempo supplementare (minuti)",
    wrongLength: `Un periodo dura un numero intero di minuti, da 1 a ${LONGEST_PERIOD_MIN}.`,
  },
} satisfies typeof english;
