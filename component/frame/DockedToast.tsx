import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { fitLabel, LINE_HEIGHT } from "@/component/ui/fitLabel";
import { TouchIcon } from "@/component/ui/TouchIcon";
import { dismissToast, takeToastAction, type Toast } from "@/state/core/toast";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

const ACTION_WIDTH = 68;
const GUTTER = 8;

/** A tagging screen's toast. Its text shrinks to fit its row, so that it covers nothing. */
export function DockedToast({ toast, width }: { toast: Toast; width: number }): ReactElement {
  const { t } = useTranslation();
  const { text, isError, action } = toast;
  const room = width - 3 * GUTTER - TOUCH - (action ? ACTION_WIDTH : 0);
  const fontSize = fitLabel(text, room, TOUCH - 2, textSizes.body);
  return (
    <View testID="toast" role="alert" style={[styles.toast, isError && styles.error]}>
      <Text
        allowFontScaling={false}
        style={[styles.text, styles.message, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
      >
        {text}
      </Text>
      {action && (
        <TouchDown
          waits
          label={action.label}
          onTouch={takeToastAction}
          style={styles.action}
          testID="toast-action"
        >
          <Text allowFontScaling={false} style={[styles.text, styles.actionText]}>
            {action.label}
          </Text>
        </TouchDown>
      )}
      <TouchIcon
        waits
        icon="close"
        color={colors.white}
        label={t("common.dismiss")}
        onTouch={dismissToast}
        testID="toast-dismiss"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    height: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    paddingLeft: GUTTER,
    borderRadius: 8,
    backgroundColor: colors.blue,
  },
  error: { backgroundColor: colors.danger },
  text: { fontFamily: fonts.condensed, color: colors.white },
  message: { flex: 1 },
  action: { width: ACTION_WIDTH, height: TOUCH, alignItems: "center", justifyContent: "center" },
  actionText: {
    fontSize: 18,
    lineHeight: 19,
    textAlign: "center",
    textDecorationLine: "underline",
  },
});
