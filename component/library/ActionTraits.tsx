import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { ChoiceField } from "@/component/form/ChoiceField";
import { nameOf } from "@/i18n/names";
import { ACTION_KINDS } from "@/rules/core/rows/library";
import { selectActionsByCategory, type ActionDraft } from "@/rules/library/libraryEdits";
import { useTables } from "@/state/core/tables";

const GOALS = ["never", "for", "against"] as const;

/** The category and the marks. The score and the figures come from the marks, never the name. */
export function ActionTraits({ control }: { control: Control<ActionDraft> }): ReactElement {
  const { t } = useTranslation();
  const groups = useTables(selectActionsByCategory);
  const category = useController({ control, name: "categoryId" }).field;
  const location = useController({ control, name: "asksLocation" }).field;
  const kind = useController({ control, name: "kind" }).field;
  const goal = useController({ control, name: "goal" }).field;
  return (
    <>
      <ChoiceField
        label={t("library.category")}
        choices={groups.map((group) => ({
          value: group.category.id,
          label: nameOf.category(t, group.category),
          testID: `category-${group.category.index}`,
        }))}
        value={category.value}
        onChange={category.onChange}
      />
      <View className="gap-1.5">
        <ChoiceField
          label={t("library.kind.label")}
          choices={[null, ...ACTION_KINDS].map((value) => ({
            value,
            label: t(`library.kind.${value ?? "none"}`),
            testID: `is-${value ?? "none"}`,
          }))}
          value={kind.value}
          onChange={kind.onChange}
        />
        <Text className="text-caption text-muted">
          {t(`library.kindHint.${kind.value ?? "none"}`)}
        </Text>
      </View>
      <ChoiceField
        label={t("library.everyTag")}
        choices={GOALS.map((mark) => ({
          value: mark === "never" ? null : mark,
          label: t(`library.goal.${mark}`),
          testID: `goal-${mark}`,
        }))}
        value={goal.value}
        onChange={goal.onChange}
      />
      <CheckRow
        label={t("library.asksLocation")}
        value={location.value}
        onChange={location.onChange}
        testID="asks-location"
      />
    </>
  );
}
