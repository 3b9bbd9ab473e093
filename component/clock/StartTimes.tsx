import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { FieldError } from "@/component/form/Field";
import { SaveButton } from "@/component/form/SaveButton";
import { useLeaveGuard } from "@/component/form/useLeaveGuard";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { explain } from "@/i18n";
import { periodCode } from "@/i18n/periods";
import { guessMend } from "@/rules/clock/guess";
import { readingAt } from "@/rules/clock/reading";
import { entriesMovedBy } from "@/rules/clock/retiming";
import { giveStartTimes, mendedTimeline, type Mend } from "@/rules/clock/startTimes";
import { spansOf } from "@/rules/clock/timeline";
import { PERIODS, type Match, type Period } from "@/rules/core/model";
import { FieldRefusal, Refusal } from "@/rules/core/refusal";
import { formatClock } from "@/rules/core/time";
import { changeClock, previewClock, timeToDraw, type ClockRule } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";
import { Doubts } from "./Doubts";
import { Pauses } from "./Pauses";
import { StartField } from "./StartField";

type Props = {
  match: Match;
  /** Only its own prompt guesses that a pause was a slip. */
  prompted?: boolean;
};

/** Asks when each period really began, and shows what will move before anything does. */
export function StartTimes({ match, prompted }: Props): ReactElement {
  const { t } = useTranslation();
  const tables = useTables();
  const [guess] = useState((): Mend => {
    const { starts = {}, resumed } = guessMend(tables, timeToDraw()) ?? {};
    return { starts, resumed: prompted ? resumed : undefined };
  });
  const [mend, setMend] = useState(guess);
  const [mistyped, setMistyped] = useState<Partial<Record<Period, Refusal>>>({});
  const [tried, setTried] = useState(false);
  const typo = Object.values(mistyped).find(Boolean);
  const leave = useLeaveGuard(typo !== undefined || mend !== guess);

  const rule: ClockRule = (current, now) => giveStartTimes(current, mend, now);
  const preview = previewClock(rule);
  const change = preview instanceof Refusal ? null : preview;
  const problem = typo ?? (preview instanceof Refusal ? preview : undefined);
  const clock = change?.matches?.put?.[0];
  const spans = spansOf(tables, mendedTimeline(tables, mend));
  const wrong = (period: Period): Refusal | undefined =>
    preview instanceof FieldRefusal && preview.field === String(period) ? preview : undefined;

  function give(period: Period, at: number | null | Refusal): void {
    setTried(false);
    setMistyped((others) => ({ ...others, [period]: at instanceof Refusal ? at : undefined }));
    if (!(at instanceof Refusal)) setMend({ ...mend, starts: { ...mend.starts, [period]: at } });
  }

  function save(): void {
    setTried(true);
    const isSaid = Object.keys({ ...mend.starts, ...mend.resumed }).length > 0;
    if (!problem && (!isSaid || changeClock(rule, "set"))) leave();
  }

  return (
    <PushedScreen
      title={t("clock.starts.title")}
      action={<SaveButton onPress={save} />}
      footer={
        <View className="border-t border-line px-4 py-2" testID="start-times-preview">
          {!problem && change && clock ? (
            <Text aria-live="polite" className="text-body font-medium text-ink">
              {t("clock.starts.preview", {
                count: entriesMovedBy(tables, change),
                period: periodCode(t, clock.currentPeriod, match),
                time: formatClock(readingAt(clock, timeToDraw())),
              })}
            </Text>
          ) : (
            <FieldError error={problem && explain(problem)} />
          )}
          <Doubts change={preview} />
        </View>
      }
    >
      <Text className="text-body text-muted">{t("clock.starts.intro")}</Text>
      {PERIODS.map((period) => {
        const span = spans.find((each) => each.period === period);
        const refusal = tried ? (mistyped[period] ?? wrong(period)) : undefined;
        return (
          <View key={period} className="gap-2">
            <StartField
              period={period}
              mend={mend}
              isGuess={period in guess.starts && mend.starts[period] === guess.starts[period]}
              change={change}
              error={refusal && explain(refusal)}
              onChange={(at) => give(period, at)}
            />
            {span && (
              <Pauses
                span={span}
                mend={mend}
                isGuess={mend.resumed === guess.resumed}
                onChange={(resumed) => setMend({ ...mend, resumed })}
              />
            )}
          </View>
        );
      })}
    </PushedScreen>
  );
}
