import type { clock as english } from "@/i18n/en/clock";
import { LONGEST_PERIOD_MIN } from "@/rules/clock/format";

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
  timeField: "Tiempo",
  reading: { match: "Del partido · {{minute}}", period: "Del periodo · {{minute}}" },
  whichReading: "¿{{time}} es el tiempo del partido, como en la tele, o el del periodo? Elige uno.",
  pileUp_one: "Eso dejaría {{count}} registro {{time}} antes del saque inicial.",
  pileUp_other: "Eso amontonaría {{count, number}} registros en 00:00, antes del saque inicial.",
  format: {
    playedIn: "Se juega en",
    halves: "Dos partes",
    quarters: "Cuatro cuartos",
    periodLength: "Duración del periodo (minutos)",
    extraLength: "Cada parte de la prórroga (minutos)",
    wrongLength: `Un periodo dura un número entero de minutos, de 1 a ${LONGEST_PERIOD_MIN}.`,
  },
} satisfies typeof english;
