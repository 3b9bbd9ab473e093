import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/ui/Button";
import { selectActiveGrid } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";
import { chooseGrid } from "@/state/library/activeGrid";

/** What is left to do once every cell is filled. */
export function FinishPanel({ gridId }: { gridId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inUse = useTables((tables) => selectActiveGrid(tables)?.id === gridId);
  return (
    <>
      {!inUse && (
        <Button
          label={t("library.grids.useThis")}
          onPress={() => chooseGrid(gridId)}
          testID="use-this-grid"
        />
      )}
      <Button
        tone={inUse ? "primary" : "outline"}
        label={t("common.done")}
        onPress={() => navigation.goBack()}
        testID="done"
      />
    </>
  );
}
