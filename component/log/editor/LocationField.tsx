import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Field } from "@/component/form/Field";
import { fitPitch } from "@/component/pitch/PitchLines";
import { PitchView, pointIn, TAP_MARGIN } from "@/component/pitch/PitchView";
import { noteLift, useBounceGuard } from "@/component/touch/bounce";
import { Pill } from "@/component/ui/Pill";
import { orient } from "@/rules/core/pitch";
import type { EntryForm } from "./useEntryForm";

const TALLEST = 320;
const TAP_SLOP = 10;

/** The pitch as the analyst saw it in that period. It waits for the finger to lift, since a form scrolls. */
export function LocationField({ form }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation();
  const [room, setRoom] = useState(0);
  const { period, x, y } = form.draft;
  const turned = form.match.homeAttacksLeft.includes(period);
  const marker = x === null || y === null ? null : orient({ x, y }, turned);
  const frame = fitPitch({ width: room, height: TALLEST }, TAP_MARGIN);
  const pitch = useRef<View>(null);
  // Picking a player folds his list away, which brings the pitch under a finger that may bounce.
  const counts = useBounceGuard(pitch);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId("entry-pitch")
    .maxDistance(TAP_SLOP)
    .onStart((at) => {
      const inWindow = { x: at.absoluteX, y: at.absoluteY };
      if (!counts(inWindow)) return;
      noteLift(inWindow);
      form.change(orient(pointIn(frame, at), turned));
    });
  return (
    <Field label={t("log.location")}>
      <View
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        className="items-center"
        testID="entry-location"
      >
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View ref={pitch} collapsable={false}>
            <PitchView frame={frame} squads={form.squads} turned={turned} marker={marker} />
          </View>
        </GestureDetector>
      </View>
      <View className="mt-1.5 min-h-11 flex-row items-center justify-between gap-2">
        <Text className="flex-1 text-caption text-muted">
          {t(marker ? "log.moveLocation" : "log.setLocation")}
        </Text>
        {marker && (
          <Pill
            label={t("log.clearLocation")}
            onPress={() => form.change({ x: null, y: null })}
            testID="entry-no-location"
          />
        )}
      </View>
    </Field>
  );
}
