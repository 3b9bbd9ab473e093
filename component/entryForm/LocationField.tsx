import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Field } from "@/component/form/Field";
import { PitchInput } from "@/component/pitch/PitchInput";
import { fitPitch } from "@/component/pitch/PitchLines";
import { Pill } from "@/component/ui/Pill";
import type { Match } from "@/rules/model";
import { orient, type Point } from "@/rules/pitch";
import type { EntryForm } from "./useEntryForm";

/** The grass that `PitchInput` leaves around the lines. */
const MARGIN = 18;
const TALLEST = 320;
const TAP_SLOP = 10;

/**
 * The pitch as the analyst saw it in that period. `PitchInput` acts as a finger lands, which in a
 * form may be the start of a scroll, so the tap is taken over it, as the finger lifts.
 */
export function LocationField({ form, match }: { form: EntryForm; match: Match }): ReactElement {
  const { t } = useTranslation();
  const [room, setRoom] = useState(0);
  const { period, x, y } = form.draft;
  const turned = match.homeAttacksLeft.includes(period);
  const marker = x === null || y === null ? null : orient({ x, y }, turned);
  const field = fitPitch({ width: room, height: TALLEST }, MARGIN);
  const size = { width: field.width + 2 * MARGIN, height: field.height + 2 * MARGIN };
  const place = (seen: Point): void => form.change(orient(seen, turned));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId("entry-pitch")
    .maxDistance(TAP_SLOP)
    .onStart((at) =>
      place({ x: (at.x - MARGIN) / field.width, y: (at.y - MARGIN) / field.height }),
    );
  return (
    <Field label={t("log.location")}>
      <View
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        className="items-center"
        testID="entry-location"
      >
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View collapsable={false} style={size}>
            <View pointerEvents="none">
              <PitchInput
                {...size}
                squads={form.squads}
                turned={turned}
                marker={marker}
                onPoint={place}
              />
            </View>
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
