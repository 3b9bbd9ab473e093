import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Button } from "@/component/ui/Button";
import { isSampleReadable, openSample } from "@/state/match/match";

/** `onNight` when the buttons stand under the card of an existing match. */
export function NewMatchButtons({ onNight }: { onNight: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [readable] = useState(isSampleReadable);
  const size = { compact: onNight, grow: onNight };
  return (
    <View className="gap-2">
      <View className={onNight ? "flex-row gap-2" : "gap-2"}>
        <Button
          {...size}
          tone={onNight ? "outline" : "primary"}
          label={t("home.createMatch")}
          onPress={() => navigation.navigate("MatchSetup", {})}
          testID="create-match"
        />
        <Button
          {...size}
          tone="outline"
          label={t("home.loadSample")}
          disabled={!readable}
          onPress={openSample}
          testID="load-sample"
        />
      </View>
      {!readable && (
        <Text className={`text-caption ${onNight ? "text-sky" : "text-danger"}`}>
          {t("home.sampleUnreadable")}
        </Text>
      )}
    </View>
  );
}
