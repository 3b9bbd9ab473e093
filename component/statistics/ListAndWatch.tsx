import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import type { Selection } from "@/rules/log/selection";
import { useTables } from "@/state/core/tables";
import { setSelection } from "@/state/log/selection";
import { usePicking } from "./picking";

type Props = { selection: Partial<Selection>; children?: ReactNode };

/** Takes a selection to the log or to the video. `children` are more buttons for its row. */
export function ListAndWatch({ selection, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasVideo = useTables(({ videos }) => videos.length > 0);

  function list(): void {
    setSelection(selection);
    navigation.navigate("Tabs", { screen: "Log" }, { pop: true });
  }

  function watch(): void {
    setSelection(selection);
    navigation.navigate("Video", { watch: true }, { pop: true });
  }

  return (
    <View className="flex-row gap-2">
      {children}
      <Button
        compact
        grow
        tone={hasVideo ? "outline" : "primary"}
        label={t("statistics.listThese")}
        onPress={list}
        testID="list-these"
      />
      <Button
        compact
        grow
        tone={hasVideo ? "primary" : "outline"}
        label={t("statistics.watchThese")}
        onPress={watch}
        testID="watch-these"
      />
    </View>
  );
}

/** For all that a page shows. It gives way to the bar of a picked number. */
export function PageListAndWatch({ selection }: Props): ReactElement | null {
  return usePicking().picked ? null : <ListAndWatch selection={selection} />;
}
