import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import type { Point } from "@/rules/core/pitch";
import { fitPitch, type Size } from "./PitchLines";
import { directions, PitchView, pointIn, TAP_MARGIN, type PitchState } from "./PitchView";

type Props = Size & PitchState & { onPoint: (seen: Point) => void };

/** A pitch to tap. Its whole box takes taps, so one just outside the lines still counts. */
export const PitchInput = memo(function PitchInput(props: Props): ReactElement {
  const { width, height, onPoint, ...state } = props;
  const { t } = useTranslation();
  const frame = fitPitch({ width, height }, TAP_MARGIN);
  const left = (width - frame.width) / 2 - TAP_MARGIN;
  const top = (height - frame.height) / 2 - TAP_MARGIN;
  return (
    <TouchDown
      label={`${t("tagging.pitch")}. ${directions(t, state).join(" ")}`}
      style={[styles.area, { width, height }]}
      testID="pitch-area"
      onTouch={(at) => at && onPoint(pointIn(frame, { x: at.x - left, y: at.y - top }))}
    >
      <PitchView frame={frame} {...state} />
    </TouchDown>
  );
});

const styles = StyleSheet.create({ area: { alignItems: "center", justifyContent: "center" } });
