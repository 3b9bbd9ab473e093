import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PitchView, type PitchState } from "@/component/pitch/PitchView";
import { pitchFrameIn, seenAt } from "@/component/tagging/picker/slide";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { asButton } from "@/component/touch/activation";
import { Layer } from "@/component/touch/Layer";
import { Surface } from "@/component/touch/Surface";
import type { Size } from "@/component/ui/box";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { locationOf, orient, type Point } from "@/rules/core/pitch";
import type { Squads } from "@/rules/match/squads";
import { isFollowing } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { eventToPlace } from "@/state/tagging/follow";
import { currentStep, eventOfStep, isOpen, useSheet, type Step } from "@/state/tagging/sheet";
import { useTurned } from "@/state/tagging/shownLineup";
import { answerLocation } from "@/state/tagging/tagging";
import { colors } from "@/theme/tokens";

const ACROSS = ["left", "middle", "right"] as const;
const DOWN = ["far", "centre", "near"] as const;

/** The event that a tap on the pitch is for. Only a tablet shows the pitch with no question. */
function placedEvent(tables: Tables, step: Step): MatchEvent | undefined {
  if (isOpen(step, "location")) return eventOfStep(tables, step);
  return step.kind === "rest" ? eventToPlace(tables) : undefined;
}

function place(seen: Point): void {
  const event = placedEvent(useTables.getState(), currentStep());
  if (event) answerLocation(seen, event.id);
}

/** For those who cannot aim at the pitch: nine buttons, each of which gives the middle of its zone. */
const Zones = memo(function Zones(): ReactElement[] {
  const { t } = useTranslation();
  return DOWN.flatMap((lane, row) =>
    ACROSS.map((third, col) => (
      <View
        key={`${third} ${lane}`}
        {...asButton(`${t(`tagging.zone.${third}`)}, ${t(`tagging.zone.${lane}`)}`, () =>
          place({ x: (col + 0.5) / 3, y: (row + 0.5) / 3 }),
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
      onLand={(at) => place(seenAt(size, at))}
      style={[styles.area, size]}
      testID="pitch-area"
    >
      <PitchView frame={pitchFrameIn(size)} {...state}>
        <Zones />
      </PitchView>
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
  const step = useSheet(({ step: now }) => (showsBoth || now.kind === "location" ? now : null));
  // In Follow a tablet's pitch stays lit, and marks the last event's place.
  const lit = useTables((tables) => step?.kind === "rest" && isFollowing(tables));
  const event = useTables((tables) =>
    lit ? tables.events.at(-1) : step ? placedEvent(tables, step) : undefined,
  );
  const turned = useTurned(lit ? undefined : event?.period);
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
      {showsBoth && !lit && !event && <View style={styles.idle} />}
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
