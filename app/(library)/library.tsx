import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { CategorySection } from "@/component/library/CategorySection";
import { ChangedPresets } from "@/component/library/ChangedPresets";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { PillRow } from "@/component/ui/PillRow";
import { ScrollView } from "@/component/ui/ScrollView";
import { nameOf } from "@/i18n/names";
import { selectActionsByCategory } from "@/rules/library/libraryEdits";
import { useTables } from "@/state/core/tables";

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useTables(selectActionsByCategory);
  const [categoryId, setCategoryId] = useState<string>();
  const add = (
    <Button
      compact
      label={t("library.add")}
      onPress={() => navigation.navigate("ActionEditor", { categoryId })}
      testID="add-action"
    />
  );
  return (
    <PushedScreen title={t("library.title")} action={add} scrolls={false}>
      <PillRow>
        <Pill
          label={t("library.all")}
          selected={categoryId === undefined}
          onPress={() => setCategoryId(undefined)}
          testID="filter-all"
        />
        {groups.map(({ category }) => (
          <Pill
            key={category.id}
            label={nameOf.category(t, category)}
            selected={category.id === categoryId}
            onPress={() => setCategoryId(category.id)}
            testID={`filter-${category.index}`}
          />
        ))}
      </PillRow>
      <ScrollView key={categoryId} contentContainerClassName="gap-6 px-4 pb-4 pt-2">
        {groups
          .filter(({ category }) => categoryId === undefined || category.id === categoryId)
          .map((group) => (
            <CategorySection key={group.category.id} {...group} />
          ))}
        <ChangedPresets among={["categories", "actionTypes"]} />
      </ScrollView>
    </PushedScreen>
  );
}
