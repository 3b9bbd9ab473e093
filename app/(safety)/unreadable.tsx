import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { SetAsideCard, UnreadableCards } from "@/component/safety/DamageCards";
import { Button } from "@/component/ui/Button";
import { selectMatch } from "@/rules/core/currentMatch";
import { countSetAside, partsOf } from "@/rules/safety/unreadable";
import { useTables } from "@/state/core/tables";
import { deleteSetAside, keepSetAside, readAgain, startOver } from "@/state/safety/recovery";
import { useStartup } from "@/state/startup";

export function UnreadableScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadable, setAside } = useStartup();
  const isFormat1 = useTables((tables) => selectMatch(tables)?.fromFormat === 1);
  const [busy, setBusy] = useState(false);
  const leave = (): void => navigation.navigate("Tabs", { screen: "Home" }, { pop: true });

  async function attempt(remedy: () => Promise<boolean>): Promise<void> {
    setBusy(true);
    if (await remedy()) leave();
    else setBusy(false);
  }

  function keep(): void {
    keepSetAside();
    leave();
  }

  if (partsOf(unreadable).length === 0 && countSetAside(setAside) > 0) {
    return (
      <PushedScreen title={t("safety.setAside.title")}>
        <SetAsideCard setAside={setAside} />
        <Text className="text-body text-ink">{t("safety.setAside.hint")}</Text>
        {isFormat1 && setAside.events && (
          <Text className="text-body text-ink">{t("safety.setAside.early")}</Text>
        )}
        <Button
          label={t("safety.setAside.keep")}
          disabled={busy}
          onPress={keep}
          testID="keep-set-aside"
        />
        <Button
          compact
          tone="danger"
          label={t("safety.setAside.delete")}
          disabled={busy}
          onPress={() => attempt(deleteSetAside)}
          testID="delete-set-aside"
        />
      </PushedScreen>
    );
  }

  return (
    <PushedScreen title={t("safety.title")}>
      <Text className="text-body text-ink">{t("safety.intro")}</Text>
      <UnreadableCards unreadable={unreadable} />
      <View className="gap-3">
        <Button
          label={t("safety.tryAgain")}
          disabled={busy}
          onPress={() => attempt(readAgain)}
          testID="read-again"
        />
        <Button
          tone="outline"
          label={t("safety.continue")}
          disabled={busy}
          onPress={leave}
          testID="continue-with-rest"
        />
        <Text className="text-caption text-muted">
          {t(unreadable.journal ? "safety.continueReadOnly" : "safety.continueHint")}
        </Text>
      </View>
      <Button
        compact
        tone="danger"
        label={t("safety.startOver")}
        disabled={busy}
        onPress={() => attempt(startOver)}
        testID="start-over"
      />
    </PushedScreen>
  );
}
