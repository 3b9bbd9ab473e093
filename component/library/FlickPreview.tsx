import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Icon } from "@/component/ui/Icon";
import { OUTCOME_LOOK } from "@/component/ui/OutcomeMark";
import { OUTCOMES } from "@/rules/core/rows/library";
import { adjectiveFor } from "@/rules/library/library";
import type { ActionDraft } from "@/rules/library/libraryEdits";

const ARROWS = { success: "arrow-up", failure: "arrow-down" } as const;

/** What a flick up and a flick down on the action's button will answer, as the form stands. */
export function FlickPreview({ control }: { control: Control<ActionDraft> }): ReactElement {
  const { t } = useTranslation();
  const [lines, goal] = useWatch({ control, name: ["adjectives", "goal"] });
  const action = { goal, adjectives: lines.map((line) => ({ ...line, hidden: false })) };
  return (
    <View className="gap-2 rounded-lg bg-field p-3">
      <View className="flex-row gap-3">
        {OUTCOMES.map((outcome) => {
          const answer = adjectiveFor(action, outcome)?.name;
          return (
            <View key={outcome} accessible className="flex-1 flex-row items-center gap-2">
              <Icon name={ARROWS[outcome]} size={26} color={OUTCOME_LOOK[outcome].onLight} />
              <View className="flex-1">
                <Text className="text-caption text-muted">{t(`library.flick.${outcome}`)}</Text>
                <Text
                  className={`text-body ${answer ? "font-semibold text-ink" : "italic text-muted"}`}
                  testID={`flick-answer-${outcome}`}
                >
                  {answer || t("library.flick.none")}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      <Text className="text-caption text-muted">{t("library.flick.hint")}</Text>
    </View>
  );
}
