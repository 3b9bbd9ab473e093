import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CheckRow } from "@/component/form/CheckRow";
import { ChoiceField, choicesOf } from "@/component/form/ChoiceField";
import { nameOf } from "@/i18n/names";
import { selectActionsByCategory, type ActionDraft } from "@/rules/library/libraryEdits";
import { useTables } from "@/state/core/tables";
import { KindField } from "./KindField";

const GOALS = ["never", "for", "against"] as const;

type Props = { control: Control<ActionDraft> };

export function CategoryField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const groups = useTables(selectActionsByCategory);
  const { value, onChange } = useController({ control, name: "categoryId" }).field;
  const choices = groups.map(({ category }) => ({
    value: category.id,
    label: nameOf.category(t, category),
    testID: `category-${category.index}`,
  }));
  return (
    <ChoiceField
      label={t("library.category")}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}

/** The score and the figures come from these marks, never from the name. */
export function ActionTraits({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const location = useController({ control, name: "asksLocation" }).field;
  const kind = useController({ control, name: "kind" }).field;
  const goal = useController({ control, name: "goal" }).field;
  return (
    <>
      <KindField value={kind.value} onChange={kind.onChange} />
      <ChoiceField
        label={t("library.everyTag")}
        choices={choicesOf("goal", GOALS, (mark) => t(`library.goal.${mark}`))}
        value={goal.value ?? "never"}
        onChange={(mark) => goal.onChange(mark === "never" ? null : mark)}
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
