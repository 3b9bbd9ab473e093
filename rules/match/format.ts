import { z } from "zod";
import type { Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import { ENTRY_COLLECTIONS } from "@/rules/core/entries";
import type { MessageKey } from "@/rules/core/messages";
import { schemas, type Tables } from "@/rules/core/model";
import { tidy } from "@/rules/core/text";
import { formatMinute, halvesOf, type MatchFormat, type MatchTime } from "@/rules/core/time";
import { endsAfter } from "./ends";

export const LONGEST_PERIOD_MIN = 120;
/** Whole minutes, as in `45`, `45 min`, `45′` or `45:00`. */
const MINUTES = /^(\d+)(?:[:.,]00?)? ?(?:m|min\.?|mins|minut(?:es?|os?|i)|['’′])?$/i;

/** A period's length as typed, or `null` if it is none. */
export function readLength(typed: string): number | null {
  const minutes = Number(MINUTES.exec(tidy(typed))?.[1]);
  return minutes >= 1 && minutes <= LONGEST_PERIOD_MIN ? minutes : null;
}

const WRONG_LENGTH = "clock.format.wrongLength" satisfies MessageKey;
const length = z.string().transform(readLength).pipe(z.number(WRONG_LENGTH));

/** The format's part of a form: spread it into `z.object`, and give the result to `formatFrom`. */
export const formatFields = {
  playedIn: schemas.matches.shape.playedIn,
  periodLengthMin: length,
  /** Left empty, it is a third of a half. */
  extraLengthMin: z
    .string()
    .transform((typed) => (tidy(typed) === "" ? undefined : readLength(typed)))
    .pipe(z.number(WRONG_LENGTH).optional()),
};

export type TypedFormat = z.input<z.ZodObject<typeof formatFields>>;

export function formatFrom(clean: z.output<z.ZodObject<typeof formatFields>>): MatchFormat {
  const { playedIn, periodLengthMin } = clean;
  const extraLengthMin = clean.extraLengthMin ?? halvesOf(periodLengthMin).extraLengthMin;
  return { playedIn, periodLengthMin, extraLengthMin };
}

export function typedFormat(format: MatchFormat): TypedFormat {
  const { playedIn, periodLengthMin, extraLengthMin } = format;
  const usual = extraLengthMin === halvesOf(periodLengthMin).extraLengthMin;
  return {
    playedIn,
    periodLengthMin: String(periodLengthMin),
    extraLengthMin: usual ? "" : String(extraLengthMin),
  };
}

/** Entries keep their periods, times and places, so the ends change only where none has a place. */
export function changeFormat(tables: Tables, format: MatchFormat): Change {
  const { playedIn, periodLengthMin, extraLengthMin } = format;
  const match = requireMatch(tables);
  const played = tables.events.reduce(
    (last, { period, x }) => (x === null ? last : Math.max(last, period)),
    1,
  );
  const homeAttacksLeft =
    playedIn === match.playedIn
      ? match.homeAttacksLeft
      : endsAfter(played, match.homeAttacksLeft, format);
  return changeMatch(tables, { playedIn, periodLengthMin, extraLengthMin, homeAttacksLeft });
}

/** How many entries would show another minute in `format`. */
export function minutesChangedBy(tables: Tables, format: MatchFormat): number {
  const match = requireMatch(tables);
  return ENTRY_COLLECTIONS.flatMap((collection): MatchTime[] =>
    tables[collection].filter((at) => formatMinute(at, match) !== formatMinute(at, format)),
  ).length;
}
