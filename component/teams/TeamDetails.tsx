import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ColorField } from "@/component/form/ColorField";
import { FormText } from "@/component/form/FormText";
import type { EditedTeam } from "@/rules/teams/sheet/form";

type Props = { control: Control<EditedTeam>; isNew: boolean };

export function TeamDetails({ control, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  const color = useController({ control, name: "color" }).field;
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t("teams.name")}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
        testID="team-name"
      />
      <FormText
        control={control}
        name="code"
        label={t("teams.code")}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        testID="team-code"
      />
      <ColorField label={t("teams.color")} value={color.value} onChange={color.onChange} />
    </>
  );
}
