import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormText } from "@/component/form/FormText";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { Button } from "@/component/ui/Button";
import type { Side } from "@/rules/core/model";
import { playerForm } from "@/rules/teams/players";
import { addAndPick } from "@/state/tagging/picker";

const shirtForm = playerForm.pick({ number: true });

/** Adds a shirt number that the squad lacks. He can be given his name in Teams, after the match. */
export function NewShirtForm({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(shirtForm, { number: "" });
  const { saveAndStay } = useSave(form, ({ number }) => addAndPick(side, number), {
    keepsDraft: true,
  });
  return (
    <View className="w-full gap-3 p-2">
      <FormText
        autoFocus
        control={form.control}
        name="number"
        label={t("tagging.shirtNumber")}
        keyboardType="number-pad"
        onSubmitEditing={() => saveAndStay()}
        testID="shirt-number"
      />
      <Button label={t("tagging.addAndPick")} onPress={() => saveAndStay()} testID="confirm" />
    </View>
  );
}
