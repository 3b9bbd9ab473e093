import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { TimeField } from "@/component/clock/TimeField";
import { FormText } from "@/component/form/FormText";
import { TIME_KEYBOARD } from "@/component/form/keyboards";
import { useSave } from "@/component/form/useSave";
import { Button } from "@/component/ui/Button";
import { PillChoice } from "@/component/ui/PillChoice";
import { periodName } from "@/i18n/periods";
import { NO_TIME, readTypedTime, type TypedTime } from "@/rules/clock/typedTime";
import type { Period } from "@/rules/core/model";
import { FieldRefusal, outcomeOf, Refusal } from "@/rules/core/refusal";
import { formatClock } from "@/rules/core/time";
import { stretchOf, timeIn, type Footage, type Sync } from "@/rules/video/footage";
import { fileMeant, parseOffset, syncAt } from "@/rules/video/syncing";
import { pause, readPosition, usePlayback } from "@/state/video/playback";
import { clearKickoff, markFrame, saveSync } from "@/state/video/videoSync";

const LONGEST_OFFSET = 12;
const WAYS = ["shown", "late"] as const;
/** A typed kickoff that could be a later file's own time, or the reel's, is offered both ways. */
const READINGS = ["file", "reel"] as const;

/** Saves what has been typed, if anything, and goes on only if that worked. */
export type SyncFieldsHandle = { saveThen(next: () => void): void };

type Typed = { offset: string; frame: TypedTime };
type Props = { footage: Footage; period: Period; ref: Ref<SyncFieldsHandle> };

/** Syncs one period: by its kickoff, or by any later frame if the recording began late. */
export function SyncFields({ footage, period, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const stretch = stretchOf(footage, period);
  const [late, setLate] = useState(stretch !== undefined && stretch.sync.clockMs > 0);
  const offset = stretch && stretch.kickoffMs >= 0 ? formatClock(stretch.kickoffMs) : "";
  const form = useForm<Typed>({ values: { offset, frame: NO_TIME } });
  // Only the field that shows is saved. The other keeps its text, in case the way is changed back.
  const isDirty = Boolean(form.formState.dirtyFields[late ? "frame" : "offset"]);

  const typedOffset = useWatch({ control: form.control, name: "offset" });
  const [chosen, choose] = useState<{ text: string; reading: (typeof READINGS)[number] }>();
  const reading = chosen?.text === typedOffset ? chosen.reading : null;
  const typedMs = outcomeOf(() => parseOffset(typedOffset));
  const file = typedMs instanceof Refusal ? undefined : fileMeant(footage, period, typedMs);
  const typedAtMs = useRef(0);

  /** The frame that is being named holds still. */
  function holdFrame(): void {
    pause();
    typedAtMs.current = readPosition();
  }

  function syncOf(typed: Typed): Sync {
    if (late) {
      const atMs = usePlayback.getState().playing ? typedAtMs.current : readPosition();
      return syncAt(footage, period, atMs, readTypedTime(typed.frame, period, footage.format));
    }
    // The field shows whole seconds, so saving it untouched must not round a kickoff set by eye.
    if (!isDirty && offset !== "" && stretch) return syncAt(footage, period, stretch.kickoffMs);
    if (typedMs instanceof Refusal) throw typedMs;
    if (file && !reading) throw new Refusal("video.whichOffset");
    return syncAt(footage, period, typedMs + (file && reading === "file" ? file.startMs : 0));
  }

  const { saveAndStay } = useSave(form, async (typed) => {
    const sync = outcomeOf(() => syncOf(typed));
    const outcome = sync instanceof Refusal ? sync : await saveSync(sync);
    if (!(outcome instanceof Refusal)) return outcome;
    return new FieldRefusal(late ? "frame" : "offset", outcome.key, outcome.values);
  });
  const saveThen = (next: () => void): void => (isDirty ? saveAndStay(next) : next());
  useImperativeHandle(ref, () => ({ saveThen }));

  async function markHere(): Promise<void> {
    if (await markFrame(period, "kickoff")) form.reset();
  }

  function chooseWay(isLate: boolean): void {
    form.clearErrors();
    if (isLate) holdFrame();
    setLate(isLate);
  }

  return (
    <>
      <PillChoice
        name="kickoff"
        values={WAYS}
        labelOf={(way) => t(way === "late" ? "video.beganLate" : "video.showsKickoff")}
        chosen={late ? "late" : "shown"}
        onChoose={(way) => chooseWay(way === "late")}
      />
      <Text className="text-caption text-muted">
        {t(late ? "video.lateHint" : "video.kickoffHint")}
      </Text>
      {late ? (
        <Controller
          control={form.control}
          name="frame"
          render={({ field, fieldState }) => (
            <TimeField
              period={period}
              label={t("video.frameField")}
              value={field.value}
              onFocus={holdFrame}
              onChange={(value) => {
                if (value.text !== field.value.text) holdFrame();
                field.onChange(value);
              }}
              error={fieldState.error?.message}
              onSubmitEditing={() => saveAndStay()}
              testID="frame-text"
            />
          )}
        />
      ) : (
        <>
          <Button
            compact
            label={t("video.kickoffHere")}
            onPress={() => void markHere()}
            testID="kickoff-here"
          />
          <FormText
            control={form.control}
            name="offset"
            label={t("video.offsetField", { period: periodName(t, period, footage.format) })}
            placeholder={t("video.offsetExample")}
            keyboardType={TIME_KEYBOARD}
            maxLength={LONGEST_OFFSET}
            onSubmitEditing={() => saveAndStay()}
            testID="kickoff-text"
          />
          {isDirty && file && typeof typedMs === "number" && (
            <PillChoice
              name="kickoff-in"
              values={READINGS}
              labelOf={(one) =>
                t(`video.offsetIn.${one}`, {
                  time: formatClock(typedMs),
                  number: footage.files.indexOf(file) + 1,
                })
              }
              chosen={reading}
              onChoose={(meant) => {
                form.clearErrors();
                choose({ text: typedOffset, reading: meant });
              }}
            />
          )}
        </>
      )}
      <View className="flex-row gap-2">
        {stretch && (
          <Button
            compact
            grow
            tone="quiet"
            label={t("video.clear")}
            onPress={() => clearKickoff(period)}
            testID="kickoff-clear"
          />
        )}
        <Button
          compact
          grow
          tone="outline"
          label={t("common.save")}
          onPress={() => saveAndStay()}
          testID="confirm"
        />
      </View>
      {late && stretch && stretch.sync.clockMs > 0 && (
        <>
          <Text className="text-caption text-muted" testID="kickoff-shown-from">
            {t("video.shownFrom", { clock: formatClock(timeIn(stretch, stretch.fromMs).clockMs) })}
          </Text>
          <Button
            compact
            tone="outline"
            label={t("video.startsHere")}
            onPress={() => void markFrame(period, "start")}
            testID="kickoff-start"
          />
        </>
      )}
    </>
  );
}
