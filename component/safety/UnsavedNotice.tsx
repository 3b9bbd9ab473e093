import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View, type GestureResponderEvent } from "react-native";
import { noteAppearance } from "@/component/touch/bounce";
import { Button } from "@/component/ui/Button";
import { noteFingersDown } from "@/state/core/fingersDown";
import { useUnsaved } from "@/state/core/tables";
import { useToast } from "@/state/core/toast";
import { countUnsaved, discardUnsaved, keepRetrying, retryNow } from "@/state/safety/unsaved";
import { WithBanner } from "./WithBanner";

/** Over a tagging screen it offers to leave, not to discard: a thumb may still be tapping blind. */
function Notice({ count, onLeave }: { count: number; onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  useEffect(keepRetrying, []);
  useLayoutEffect(() => noteAppearance(), []);
  return (
    <View
      role="alert"
      testID="unsaved"
      className="w-full max-w-xl gap-2 self-center rounded-lg bg-danger p-3"
    >
      <Text maxFontSizeMultiplier={1.3} className="text-body font-bold text-white">
        {t("safety.unsaved.title", { count })}
      </Text>
      <Text maxFontSizeMultiplier={1.3} className="text-caption text-white">
        {t("safety.unsaved.hint")} {onLeave && t("safety.unsaved.discardAtHome")}
      </Text>
      <View className="flex-row gap-2">
        <Button
          compact
          grow
          tone="outline"
          label={t("safety.unsaved.retry")}
          onPress={() => void retryNow()}
          testID="unsaved-retry"
        />
        <Button
          compact
          grow
          tone="outline"
          label={t(onLeave ? "common.goHome" : "common.discard")}
          onPress={onLeave ?? (() => void discardUnsaved())}
          testID={onLeave ? "unsaved-leave" : "unsaved-discard"}
        />
      </View>
    </View>
  );
}

function countFingers({ nativeEvent }: GestureResponderEvent): void {
  noteFingersDown(nativeEvent.touches.length);
}

type Props = { goHome: () => void; children: ReactNode };

/** Stays while changes wait to be saved. It covers a tagging screen, and stands above any other. */
export function UnsavedNotice({ goHome, children }: Props): ReactElement {
  const count = useUnsaved(({ changes }) => countUnsaved(changes));
  const covers = useToast(({ docked }) => count > 0 && docked);
  return (
    <View
      style={styles.fill}
      onTouchStart={countFingers}
      onTouchEnd={countFingers}
      onTouchCancel={() => noteFingersDown(0)}
    >
      <WithBanner banner={count > 0 && !covers && <Notice count={count} />}>
        <View style={[styles.fill, covers && styles.covered]} aria-hidden={covers}>
          {children}
        </View>
      </WithBanner>
      {covers && (
        <View className="absolute inset-0 justify-center bg-black/50 p-4">
          <Notice count={count} onLeave={goHome} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, covered: { pointerEvents: "none" } });
