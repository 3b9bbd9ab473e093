import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { fitLabel, LINE_HEIGHT, wordWidths } from "@/component/ui/fitLabel";
import { IconButton } from "@/component/ui/IconButton";
import { dismissToast, showToastInFull, takeToastAction, type Toast } from "@/state/core/toast";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

const LARGEST = 18;
const GUTTER = 6;
/** A toast narrower than this gives the room of its cross to its text. */
const ROOMY = 300;

/** An action's label goes onto two lines before it takes the text's room. */
function actionWidth(label: string): number {
  return Math.max(TOUCH, Math.max(...wordWidths(label)) * textSizes.body + 2 * GUTTER);
}

type Props = { toast: Toast; width: number; height?: number };

/**
 * The one toast. Its text shrinks to the room that it is given. A tap on the text dismisses it or,
 * if it had to be cut, shows it in full.
 */
export function ToastBar({ toast, width, height = TOUCH }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, isError, action } = toast;
  const smallest = textSizes.fine * Math.min(useWindowDimensions().fontScale, 1.3);
  const actionRoom = action ? actionWidth(action.label) : 0;
  const room = width - 2 * GUTTER - actionRoom;
  const fit = (across: number): number => fitLabel(text, across, height - 2, LARGEST);
  const cut = fit(room) < smallest;
  const crossed = (cut && !action) || (width >= ROOMY && (cut || fit(room - TOUCH) >= smallest));
  const fontSize = cut ? smallest : fit(room - (crossed ? TOUCH : 0));
  const lineHeight = fontSize * LINE_HEIGHT;
  return (
    <View testID="toast" role="alert" style={[styles.toast, { height }, isError && styles.error]}>
      <TouchDown
        waits
        label={text}
        accessibilityHint={t(cut ? "common.readAll" : "common.dismiss")}
        onTouch={cut ? () => void showToastInFull(toast) : dismissToast}
        style={styles.message}
        testID={cut || crossed ? "toast-text" : "toast-dismiss"}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={cut ? Math.floor((height - 2) / lineHeight) - 1 : undefined}
          style={[styles.text, { fontSize, lineHeight }]}
        >
          {text}
        </Text>
        {cut && (
          <Text
            allowFontScaling={false}
            style={[styles.text, styles.link, { fontSize, lineHeight }]}
          >
            {t("common.readAll")}
          </Text>
        )}
      </TouchDown>
      {action && (
        <TouchDown
          waits
          label={action.label}
          onTouch={takeToastAction}
          style={[styles.action, { width: actionRoom }]}
          testID="toast-action"
        >
          <Text allowFontScaling={false} style={[styles.text, styles.link, styles.actionText]}>
            {action.label}
          </Text>
        </TouchDown>
      )}
      {crossed && (
        <IconButton
          waits
          icon="close"
          color={colors.white}
          label={t("common.dismiss")}
          onTouch={dismissToast}
          style={{ height }}
          testID="toast-dismiss"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: 8,
    backgroundColor: colors.blue,
  },
  error: { backgroundColor: colors.danger },
  text: { fontFamily: fonts.condensed, color: colors.white },
  link: { textDecorationLine: "underline" },
  message: { flex: 1, justifyContent: "center", paddingHorizontal: GUTTER },
  action: { justifyContent: "center" },
  actionText: { fontSize: textSizes.body, lineHeight: 18, textAlign: "center" },
});
