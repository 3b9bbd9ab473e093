import { format } from "date-fns";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { TIME_KEYBOARD } from "@/component/form/keyboards";
import { TextField } from "@/component/form/TextField";
import { ChoiceSheet } from "@/component/ui/ChoiceSheet";
import { DetailRow } from "@/component/ui/DetailRow";
import { Pill } from "@/component/ui/Pill";
import { entryTitle } from "@/i18n/describe";
import { periodName } from "@/i18n/periods";
import { landmarksOf, movesInto } from "@/rules/clock/landmarks";
import { mendedTimeline, type Mend } from "@/rules/clock/startTimes";
import { liveEvents, startFrom, startOf } from "@/rules/clock/timeline";
import { NO_TIME, readTimeOfDay, readTypedTime, typedTimeOf } from "@/rules/clock/typedTime";
import type { TypedTime } from "@/rules/clock/typedTime";
import type { Change } from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { outcomeOf, type Refusal } from "@/rules/core/refusal";
import { formatClock, formatMinute } from "@/rules/core/time";
import { wasPlayed } from "@/rules/match/played";
import { timeToDraw } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";
import { TimeField } from "./TimeField";

type Props = {
  period: Period;
  mend: Mend;
  isGuess: boolean;
  /** What the mend would do. */
  change: Change | null;
  error: string | undefined;
  onChange: (at: number | null | Refusal) => void;
};

/** A start given by the period's time at another moment: now, or when an entry was made. */
type ByMoment = { label: string; at?: number; typed: TypedTime };

/** When one period began: by the phone's time, by what the clock should read now, or by an entry. */
export function StartField(props: Props): ReactElement {
  const { period, mend, isGuess, change, error, onChange } = props;
  const { t } = useTranslation();
  const tables = useTables();
  const match = requireMatch(tables);
  const [text, setText] = useState<string | null>(null);
  const [moment, setMoment] = useState<ByMoment | null>(null);
  const [choosing, setChoosing] = useState(false);
  const timeline = mendedTimeline(tables, mend);
  const start = startOf(timeline, period);
  const jumpedMs = match.jumpedMs ?? 0;
  const shown = (at: number): string => format(at + jumpedMs, "HH:mm:ss");
  const name = periodName(t, period, match);
  const isTagged = !(period in mend.starts) && wasPlayed(tables, { period, clockMs: 0 });
  const moves = change && movesInto(tables, change, period);

  function type(typed: string): void {
    const last = liveEvents(tables).findLast((event) => event.period <= period);
    const near = (last?.createdAt ?? timeToDraw()) + jumpedMs;
    setText(typed);
    setMoment(null);
    onChange(typed.trim() === "" ? null : outcomeOf(() => readTimeOfDay(typed, near) - jumpedMs));
  }

  function giveBy(given: ByMoment): void {
    const pauses = timeline.stops.filter(({ switched }) => !switched);
    const read = (): number => readTypedTime(given.typed, period, match);
    setText(null);
    setMoment(given);
    setChoosing(false);
    onChange(outcomeOf(() => startFrom(pauses, period, read(), given.at ?? timeToDraw())));
  }

  return (
    <>
      <TextField
        label={t(isGuess ? "clock.starts.guessed" : "clock.starts.began", { period: name })}
        placeholder={t(isTagged ? "clock.starts.unknown" : "clock.starts.notBegun")}
        keyboardType={TIME_KEYBOARD}
        returnKeyType="done"
        autoCorrect={false}
        maxLength={14}
        value={text ?? (start === undefined ? "" : shown(start))}
        // Entries that went by another start, before the clock was set, then take this one.
        onFocus={() => start !== undefined && !(period in mend.starts) && !text && onChange(start)}
        onChangeText={type}
        error={moment ? undefined : error}
        testID={`began-${period}`}
      />
      <View className="flex-row gap-2">
        <Pill
          fitted
          label={t("clock.starts.byNow")}
          onPress={() => setMoment({ label: t("clock.starts.nowField"), typed: NO_TIME })}
          testID={`began-${period}-now`}
        />
        <Pill
          fitted
          label={t("clock.starts.byEntry")}
          onPress={() => setChoosing(true)}
          testID={`began-${period}-entry`}
        />
      </View>
      {moment && (
        <TimeField
          label={moment.label}
          period={period}
          value={moment.typed}
          onChange={(typed) => giveBy({ ...moment, typed })}
          autoFocus={moment.at === undefined}
          error={error}
          testID={`began-${period}-time`}
        />
      )}
      {moves?.map(({ kind, count, ms }) => (
        <Text key={kind} className="text-caption text-ink" testID={`began-${period}-${kind}`}>
          {t(`clock.starts.${kind}`, { count, time: formatClock(ms) })}
        </Text>
      ))}
      {choosing && (
        <ChoiceSheet title={t("clock.starts.whichEntry")} onClose={() => setChoosing(false)}>
          {landmarksOf(tables).map(({ entry, at }) => {
            const title = `${formatMinute(entry, match)} ${entryTitle(t, entry, tables.actionTypes)}`;
            const label = t("clock.starts.entryField", { entry: title });
            return (
              <DetailRow
                key={entry.id}
                label={title}
                value={shown(at)}
                onPress={() => giveBy({ label, at, typed: typedTimeOf(0) })}
                testID="start-entry"
              />
            );
          })}
          <Text className="text-caption text-muted">{t("clock.starts.entriesListed")}</Text>
        </ChoiceSheet>
      )}
    </>
  );
}
