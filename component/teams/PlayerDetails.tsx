import type { ReactElement } from "react";
import { Controller, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/component/form/ChoiceField";
import { FormText } from "@/component/form/FormText";
import { POSITIONS } from "@/rules/core/model";
import type { PlayerFields, TypedPlayer } from "@/rules/teams/players";

type Props = { control: Control<TypedPlayer, unknown, PlayerFields> };

export function PlayerDetails({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const positions = POSITIONS.map((value) => ({
    value,
    label: t(`common.position.${value}`),
    testID: `position-${value}`,
  }));
  return (
    <>
      <FormText
        control={control}
        name="number"
        label={t("teams.shirt")}
        keyboardType="number-pad"
        selectTextOnFocus
        testID="player-number"
      />
      <FormText
        control={control}
        name="name"
        label={t("teams.name")}
        autoCapitalize="words"
        autoCorrect={false}
        testID="player-name"
      />
      <Controller
        control={control}
        name="position"
        render={({ field }) => (
          <ChoiceField
            label={t("teams.position")}
            choices={positions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormText
        control={control}
        name="notes"
        label={t("teams.notes")}
        multiline
        testID="player-notes"
      />
    </>
  );
}
