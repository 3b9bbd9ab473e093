import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import type { Side } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import type { Squads } from "@/rules/match/squads";
import { colors, fonts, textSizes } from "@/theme/tokens";
import { PitchLines, type PitchFrame } from "./PitchLines";

/** The grass around a pitch that is tapped, where a throw-in or a corner may land. */
export const TAP_MARGIN = 18;
const MARKER = 16;

export type PitchState = {
  squads: Squads;
  /** Whether home attacks to the left in this view. */
  turned: boolean;
  /** As the analyst sees it. */
  marker: Point | null;
};

/** The point of the field under a tap, which is measured from the corner of the grass. */
export function pointIn({ width, height, margin }: PitchFrame, tap: Point): Point {
  return { x: (tap.x - margin) / width, y: (tap.y - margin) / height };
}

/** Who attacks to the left, and who to the right. */
export function directions(
  t: TFunction,
  { squads, turned }: Omit<PitchState, "marker">,
): [string, string] {
  const attacks = (side: Side): string => t("tagging.attacks", { team: squads[side].team.code });
  return [`← ${attacks(turned ? "home" : "away")}`, `${attacks(turned ? "away" : "home")} →`];
}

/** The pitch as the analyst sees it, with who attacks which way and an event's location. */
export function PitchView({
  frame,
  children,
  ...scene
}: PitchState & { frame: PitchFrame; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { width, height, margin } = frame;
  const { marker } = scene;
  const [leftward, rightward] = directions(t, scene);
  return (
    <View>
      <PitchLines {...frame} />
      <View testID="pitch" style={[styles.field, { left: margin, top: margin, width, height }]}>
        <Text allowFontScaling={false} style={[styles.direction, styles.leftward]}>
          {leftward}
        </Text>
        <Text allowFontScaling={false} style={[styles.direction, styles.rightward]}>
          {rightward}
        </Text>
        {children}
        {marker && (
          <View style={[styles.marker, { left: marker.x * width, top: marker.y * height }]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { position: "absolute" },
  direction: {
    position: "absolute",
    color: colors.white,
    fontFamily: fonts.condensed,
    fontSize: textSizes.body,
  },
  leftward: { top: 4, right: "53%" },
  rightward: { bottom: 4, left: "53%" },
  marker: {
    position: "absolute",
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    marginTop: -MARKER / 2,
    borderRadius: MARKER / 2,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.coral,
  },
});
