import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { chooseTool, useBoard } from "@/state/patterns/board";
import { colors } from "@/theme/tokens";

const TOOLS = [
  ["player", "shirt"],
  ["ball", "football"],
  ["arrow", "arrow-forward"],
  ["line", "pencil"],
  ["label", "text"],
  ["eraser", "backspace"],
] as const;

export function ToolRow(): ReactElement {
  const { t } = useTranslation();
  const inHand = useBoard((board) => board.tool);
  return (
    <View
      role="radiogroup"
      aria-label={t("patterns.tools")}
      className="flex-row rounded-lg bg-field"
    >
      {TOOLS.map(([tool, icon]) => {
        const chosen = tool === inHand;
        return (
          <Tappable
            key={tool}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`patterns.tool.${tool}`)}
            onPress={() => chooseTool(tool)}
            className={`min-h-12 flex-1 items-center justify-center rounded-lg py-1 active:opacity-60 ${chosen ? "bg-blue" : ""}`}
            testID={`tool-${tool}`}
          >
            <Icon name={icon} size={20} color={chosen ? colors.white : colors.blue} />
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
              className={`text-fine font-medium ${chosen ? "text-white" : "text-blue"}`}
            >
              {t(`patterns.tool.${tool}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
