import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/component/form/Field";
import { PillChoice } from "@/component/ui/PillChoice";
import type { Mend } from "@/rules/clock/startTimes";
import { eventsIn, readingIn, type Span } from "@/rules/clock/timeline";
import { timelineOf } from "@/rules/clock/witnessed";
import { selectFormat } from "@/rules/core/currentMatch";
import { formatClock, lengthOf, MINUTE, SECOND } from "@/rules/core/time";
import { timeToDraw } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";

const ANSWERS = ["kept", "untilTag", "slip"] as const;

type Props = {
  span: Span;
  mend: Mend;
  isGuess: boolean;
  onChange: (resumed: Mend["resumed"]) => void;
};

/** A period's pauses. Each is kept, unless play went on through it or began again before it ended. */
export function Pauses({ span, mend, isGuess, onChange }: Props): ReactElement[] {
  const { t } = useTranslation();
  const tables = useTables();
  const length = lengthOf(span.period, selectFormat(tables));
  return timelineOf(tables).stops.flatMap((stop, at) => {
    const { from, to = Infinity } = stop;
    const { [from]: resumedAt, ...others } = mend.resumed ?? {};
    const ms = Math.min(to, span.to, timeToDraw()) - from;
    const counts = resumedAt !== undefined || span.stops.some((each) => each.from === from);
    if (!counts || from < span.from || ms < SECOND) return [];
    const isInPlay = to < span.to && readingIn(span, from) < length;
    // Otherwise it is the period's end, unless tagging went on well after it.
    if (!isInPlay && eventsIn(tables, { ...span, from: from + MINUTE / 2 }).length === 0) return [];
    const firstTag = eventsIn(tables, stop)[0]?.createdAt ?? from;
    const ends = { kept: undefined, untilTag: firstTag, slip: from };
    const answers = ANSWERS.filter((answer) => answer !== "untilTag" || firstTag > from);
    const label = t(isGuess && resumedAt ? "clock.starts.pauseGuessed" : "clock.starts.pause", {
      time: formatClock(readingIn(span, from)),
      length: formatClock(ms),
    });
    return (
      <Field key={at} label={label}>
        <PillChoice
          name={`pause-${at + 1}`}
          values={answers}
          labelOf={(answer) => t(`clock.starts.${answer}`)}
          chosen={answers.find((answer) => ends[answer] === resumedAt)}
          onChoose={(one) => onChange(one === "kept" ? others : { ...others, [from]: ends[one] })}
        />
      </Field>
    );
  });
}
