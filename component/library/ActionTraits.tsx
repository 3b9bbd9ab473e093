import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { ChoiceField } from "@/component/form/ChoiceField";
import { nameOf } from "@/i18n/names";
import { selectActionsByCategory, type ActionDraft } from "@/rules/library/libraryEdits";
import { useTables } from "@/state/tables";

const GOALS = ["never", "for", "against"] as const;

/** The category and the flags. The score and the shot map come from the flags, never the name. */
export function ActionTraits({ control }: { control: Control<ActionDraft> }): ReactElement {
  const { t } = useTranslation();
  const groups = useTables(selectActionsByCategory);
  const category = useController({ control, name: "categoryId" }).field;
  const location = useController({ control, name: "asksLocation" }).field;
  const shot = useController({ control, name: "kind" }).field;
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
      <View>
        <CheckRow
          label={t("library.asksLocation")}
          value={location.value}
          onChange={location.onChange}
          testID="asks-location"
        />
        <CheckRow
          label={t("library.isShot")}
          value={shot.value === "shot"}
          onChange={(isShot) => shot.onChange(isShot ? "shot" : null)}
          testID="is-shot"
        />
      </View>
      <ChoiceField
        label={t("library.everyTag")}
        choices={GOALS.map((kind) => ({
          value: kind === "never" ? null : kind,
          label: t(`library.goal.${kind}`),
          testID: `goal-${kind}`,
        }))}
        value={goal.value}
        onChange={goal.onChange}
      />
    </>
  );
}
