import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormText } from "@/component/form/FormText";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { findRow } from "@/rules/core/change";
import { titleForm } from "@/rules/patterns/patterns";
import { useTables } from "@/state/core/tables";
import { saveTitle } from "@/state/patterns/patterns";

type Props = StaticScreenProps<{ patternId: string }>;

export function PatternTitleScreen({ route }: Props): ReactElement {
  const { patternId } = route.params;
  const { t } = useTranslation();
  const stored = useTables(({ patterns }) => findRow(patterns, patternId)?.title ?? "");
  const form = useZodForm(titleForm, { title: stored });
  const { save } = useSave(form, ({ title }) => saveTitle(patternId, title));
  return (
    <PushedScreen title={t("patterns.rename")} action={<SaveButton onPress={save} />}>
      <FormText
        control={form.control}
        name="title"
        label={t("patterns.title")}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
        testID="pattern-title"
      />
    </PushedScreen>
  );
}
