import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PitchInput } from "@/component/pitch/PitchInput";
import type { Size } from "@/component/pitch/PitchLines";
import { Layer } from "@/component/touch/Layer";
import { Pill } from "@/component/ui/Pill";
import { locationOf, orient } from "@/rules/core/pitch";
import { selectMatch } from "@/rules/match/match";
import type { Squads } from "@/rules/match/squads";
import { useShownTime } from "@/state/clock";
import { useSheet } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { answerLocation, eventOfStep, swapPitchEnds } from "@/state/tagging";
import { TOUCH } from "@/theme/tokens";

/** Swap ends acts on release and sits apart, so that a throw-in on the touchline cannot hit it. */
const FOOT = TOUCH + 8;

export function LocationStep({ squads, width, height }: Size & { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const step = useSheet((sheet) => (sheet.step.kind === "location" ? sheet.step : null));
  const event = useTables((tables) => (step ? eventOfStep(tables, step) : undefined));
  const current = useShownTime((time) => time.period);
  const turned = useTables(
    (tables) => selectMatch(tables)?.homeAttacksLeft.includes(event?.period ?? current) ?? false,
  );
  const location = event ? locationOf(event) : null;
  const foot = useMemo(
    () => (
      <View style={styles.foot}>
        <Pill
          icon="swap-horizontal"
          label={t("tagging.swapEnds")}
          onPress={swapPitchEnds}
          testID="swap-ends"
        />
      </View>
    ),
    [t],
  );
  return (
    <Layer shown={step !== null}>
      <PitchInput
        squads={squads}
        turned={turned}
        marker={location && orient(location, turned)}
        onPoint={answerLocation}
        width={width}
        height={height - FOOT}
      />
      {foot}
    </Layer>
  );
}

const styles = StyleSheet.create({
  foot: { height: FOOT, alignItems: "center", justifyContent: "flex-end" },
});
