import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import type { Point } from "@/rules/pitch";
import type { Squads } from "@/rules/squads";
import { colors, fonts, textSizes } from "@/theme/tokens";
import { fitPitch, PitchLines, type Size } from "./PitchLines";

type Props = Size & {
  squads: Squads;
  /** Whether home attacks to the left in this view. */
  turned: boolean;
  /** `marker` and the point given to `onPoint` are as the analyst sees them. */
  marker: Point | null;
  onPoint: (seen: Point) => void;
};

const MARGIN = 18;
const MARKER = 16;

/** A pitch to tap. Its whole box takes taps, so one just outside the lines still counts. */
export const PitchInput = memo(function PitchInput(props: Props): ReactElement {
  const { width, height, squads, turned, marker, onPoint } = props;
  const { t } = useTranslation();
  const frame = fitPitch({ width, height }, MARGIN);
  const field = {
    left: (width - frame.width) / 2,
    top: (height - frame.height) / 2,
    width: frame.width,
    height: frame.height,
  };
  const attacks = (side: keyof Squads): string =>
    t("tagging.attacks", { team: squads[side].team.code });
  return (
    <TouchDown
      label={t("tagging.pitch")}
      style={[styles.area, { width, height }]}
      testID="pitch-area"
      onTouch={(at) => {
        if (at)
          onPoint({ x: (at.x - field.left) / field.width, y: (at.y - field.top) / field.height });
      }}
    >
      <PitchLines {...frame} />
      <View testID="pitch" style={[styles.field, field]}>
        <Text allowFontScaling={false} style={[styles.direction, styles.leftward]}>
          {`← ${attacks(turned ? "home" : "away")}`}
        </Text>
        <Text allowFontScaling={false} style={[styles.direction, styles.rightward]}>
          {`${attacks(turned ? "away" : "home")} →`}
        </Text>
        {marker && (
          <View
            style={[styles.marker, { left: marker.x * field.width, top: marker.y * field.height }]}
          />
        )}
      </View>
    </TouchDown>
  );
});

const styles = StyleSheet.create({
  area: { alignItems: "center", justifyContent: "center" },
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
