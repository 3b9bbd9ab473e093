import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { asButton } from "@/component/touch/activation";
import type { Box } from "@/component/ui/box";
import { fitLabel, LINE_HEIGHT } from "@/component/ui/fitLabel";
import { Icon, type IconName } from "@/component/ui/Icon";
import { colors, fonts, textSizes } from "@/theme/tokens";

/** A button of the picker that is no shirt. With neither `text` nor `icon` it is an empty place. */
export type ButtonSpec = {
  testID: string;
  box: Box;
  label: string;
  text?: string;
  icon?: IconName;
  /** The kit of the team that it is about, as a bar on that team's side. */
  bar?: { color: string; onLeft: boolean };
  filled?: boolean;
  act: () => void;
};

export const PickerButton = memo(function PickerButton(spec: ButtonSpec): ReactElement {
  const { testID, box, label, text, icon, bar, filled, act } = spec;
  const color = filled ? colors.white : colors.blue;
  const fontSize = text ? fitLabel(text, box.width - 14, box.height - 8, textSizes.body) : 0;
  return (
    <View {...asButton(label, act)} style={[styles.place, box]} testID={testID}>
      <View style={[styles.face, filled && styles.filled]}>
        {bar && (
          <View
            style={[
              styles.bar,
              bar.onLeft ? styles.left : styles.right,
              { backgroundColor: bar.color },
            ]}
          />
        )}
        {icon && <Icon name={icon} color={color} />}
        {text && (
          <Text
            allowFontScaling={false}
            style={[styles.text, { color, fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
          >
            {text}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  place: { position: "absolute", padding: 1.5 },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
    paddingHorizontal: 4,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.line,
  },
  filled: { backgroundColor: colors.blue },
  bar: { position: "absolute", top: 0, bottom: 0, width: 4 },
  left: { left: 0 },
  right: { right: 0 },
  text: { fontFamily: fonts.condensed, textAlign: "center" },
});
