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
  const likely = useTables(({ videos }) => (videos.length > 0 ? "watch" : "list"));

  function open(way: "list" | "watch"): void {
    setSelection(selection);
    if (way === "list") navigation.navigate("Tabs", { screen: "Log" }, { pop: true });
    else navigation.navigate("Video", { watch: true }, { pop: true });
  }

  return (
    <View className="flex-row gap-2">
      {children}
      {(["list", "watch"] as const).map((way) => (
        <Button
          key={way}
          compact
          grow
          tone={way === likely ? "primary" : "outline"}
          label={t(`statistics.${way}These`)}
          onPress={() => open(way)}
          testID={`${way}-these`}
        />
      ))}
    </View>
  );
}

/** For all that a page shows. It gives way to the bar of a picked number. */
export function PageListAndWatch({ selection }: Props): ReactElement | null {
  return usePicking().picked ? null : <ListAndWatch selection={selection} />;
}
