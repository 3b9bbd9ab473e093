import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PitchView } from "@/component/pitch/PitchView";
import { pitchFrameIn, seenAt } from "@/component/tagging/picker/slide";
import { StepLayer } from "@/component/tagging/StepLayer";
import { Surface } from "@/component/tagging/Surface";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { asButton } from "@/component/touch/activation";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { locationOf, orient, type Point } from "@/rules/core/pitch";
import type { Squads } from "@/rules/match/squads";
import { isFollowing } from "@/rules/tagging/follow";
import { eventToPlace } from "@/state/tagging/follow";
import { eventOfStep, isOpen, type Step } from "@/state/tagging/sheet";
import { isTurned } from "@/state/tagging/shownLineup";
import { answerLocation } from "@/state/tagging/tagging";
import { readNow, useSettled } from "@/state/tagging/watch";
import { colors } from "@/theme/tokens";

const ACROSS = ["left", "middle", "right"] as const;
const DOWN = ["far", "centre", "near"] as const;

/** The event that a tap on the pitch is for. Only a tablet shows the pitch with no question. */
function placedEvent(tables: Tables, step: Step): MatchEvent | undefined {
  if (isOpen(step, "location")) return eventOfStep(tables, step);
  return step.kind === "rest" ? eventToPlace(tables) : undefined;
}

function place(seen: Point): void {
  const event = readNow((tables, { step }) => placedEvent(tables, step));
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

type Props = { squads: Squads; layout: SheetLayout };

/** Its whole box takes taps, so one just outside the lines still counts. */
function Pitch({ squads, layout: { pitch, showsBoth } }: Props): ReactElement {
  const { turned, idle, placed } = useSettled((tables, { step }) => {
    // In Follow a tablet's pitch stays lit, and marks the last event's place.
    const lit = showsBoth && step.kind === "rest" && isFollowing(tables);
    const asked = isOpen(step, "location") ? eventOfStep(tables, step) : undefined;
    const event = lit ? tables.events.at(-1) : asked;
    return {
      placed: event?.x === null ? undefined : event,
      turned: isTurned(tables, asked?.period),
      idle: showsBoth && !lit && !event,
    };
  });
  const location = placed ? locationOf(placed) : null;
  return (
    <Surface
      buttons={[{ id: "pitch", box: { ...pitch, left: 0, top: 0 } }]}
      onLand={(_, at) => place(seenAt(pitch, at))}
      style={styles.area}
      testID="pitch-area"
    >
      <PitchView
        frame={pitchFrameIn(pitch)}
        squads={squads}
        turned={turned}
        marker={location && orient(location, turned)}
      >
        <Zones />
      </PitchView>
      {idle && <View style={styles.idle} />}
    </Surface>
  );
}

export function LocationStep(props: Props): ReactElement {
  const { pitch, showsBoth } = props.layout;
  return (
    <StepLayer when={(_, { step }) => showsBoth || step.kind === "location"} box={pitch}>
      <Pitch {...props} />
    </StepLayer>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.grass },
  zone: { position: "absolute", width: `${100 / 3}%`, height: `${100 / 3}%` },
  idle: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.black,
    opacity: 0.35,
    pointerEvents: "none",
  },
});
