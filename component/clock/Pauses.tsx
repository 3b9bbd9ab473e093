import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "@/component/form/Field";
import { Pill } from "@/component/ui/Pill";
import type { Mend } from "@/rules/clock/startTimes";
import { eventsIn, readingIn, type Span } from "@/rules/clock/timeline";
import { timelineOf } from "@/rules/clock/witnessed";
import { selectFormat } from "@/rules/core/currentMatch";
import { formatClock, lengthOf, MINUTE, SECOND } from "@/rules/core/time";
import { timeToDraw } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";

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
    const answers = { kept: undefined, ...(firstTag > from && { untilTag: firstTag }), slip: from };
    const label = t(isGuess && resumedAt ? "clock.starts.pauseGuessed" : "clock.starts.pause", {
      time: formatClock(readingIn(span, from)),
      length: formatClock(ms),
    });
    return (
      <Field key={at} label={label}>
        <View className="flex-row gap-2">
          {(Object.keys(answers) as (keyof typeof answers)[]).map((answer) => {
            const end = answers[answer];
            return (
              <Pill
                key={answer}
                fitted
                label={t(`clock.starts.${answer}`)}
                selected={end === resumedAt}
                onPress={() => onChange(end === undefined ? others : { ...others, [from]: end })}
                testID={`pause-${at + 1}-${answer}`}
              />
            );
          })}
        </View>
      </Field>
    );
  });
}
