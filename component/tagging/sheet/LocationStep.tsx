import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PitchView, type PitchState } from "@/component/pitch/PitchView";
import { Crosshair } from "@/component/tagging/picker/Crosshair";
import { pitchFrameIn, seenAt } from "@/component/tagging/picker/slide";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { asButton } from "@/component/touch/activation";
import { Layer } from "@/component/touch/Layer";
import { Surface } from "@/component/touch/Surface";
import type { Size } from "@/component/ui/box";
import { locationOf, orient } from "@/rules/core/pitch";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { eventOfStep, isOpen, useSheet } from "@/state/tagging/sheet";
import { useTurned } from "@/state/tagging/shownLineup";
import { answerLocation } from "@/state/tagging/tagging";
import { colors } from "@/theme/tokens";

const ACROSS = ["left", "middle", "right"] as const;
const DOWN = ["far", "centre", "near"] as const;

/** For those who cannot aim at the pitch: nine buttons, each of which gives the middle of its zone. */
const Zones = memo(function Zones(): ReactElement[] {
  const { t } = useTranslation();
  return DOWN.flatMap((lane, row) =>
    ACROSS.map((third, col) => (
      <View
        key={`${third} ${lane}`}
        {...asButton(`${t(`tagging.zone.${third}`)}, ${t(`tagging.zone.${lane}`)}`, () =>
          answerLocation({ x: (col + 0.5) / 3, y: (row + 0.5) / 3 }),
        )}
        style={[styles.zone, { left: `${(col * 100) / 3}%`, top: `${(row * 100) / 3}%` }]}
        testID={`place-${third}-${lane}`}
      />
    )),
  );
});

/** Its whole box takes taps, so one just outside the lines still counts. */
const Pitch = memo(function Pitch({ width, height, ...state }: Size & PitchState): ReactElement {
  const size = { width, height };
  return (
    <Surface
      onLand={(at) => answerLocation(seenAt(size, at))}
      style={[styles.area, size]}
      testID="pitch-area"
    >
      <PitchView frame={pitchFrameIn(size)} {...state}>
        <Zones />
      </PitchView>
      <Crosshair {...size} />
    </Surface>
  );
});

export function LocationStep({
  squads,
  layout,
}: {
  squads: Squads;
  layout: SheetLayout;
}): ReactElement {
  const { pitch, showsBoth } = layout;
  const step = useSheet(({ step: now }) =>
    now.kind === "location" || (showsBoth && isOpen(now, "location")) ? now : null,
  );
  const event = useTables((tables) => (step ? eventOfStep(tables, step) : undefined));
  const turned = useTurned(event?.period);
  const location = event ? locationOf(event) : null;
  return (
    <Layer shown={showsBoth || step !== null} box={pitch}>
      <Pitch
        squads={squads}
        turned={turned}
        marker={location && orient(location, turned)}
        width={pitch.width}
        height={pitch.height}
      />
      {showsBoth && !step && <View style={styles.idle} />}
    </Layer>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: "center", justifyContent: "center", backgroundColor: colors.grass },
  zone: { position: "absolute", width: `${100 / 3}%`, height: `${100 / 3}%` },
  idle: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.black,
    opacity: 0.35,
    pointerEvents: "none",
  },
});
