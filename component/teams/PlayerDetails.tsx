import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField, choicesOf } from "@/component/form/ChoiceField";
import { FormText } from "@/component/form/FormText";
import { POSITIONS } from "@/rules/core/model";
import { tidy } from "@/rules/core/text";
import type { PlayerFields, TypedPlayer } from "@/rules/teams/players";
import { suggestShirtName } from "@/rules/teams/shirtNames";

/** `onNext` is given for a new player: the keyboard's Next key then adds him and starts another. */
type Props = { control: Control<TypedPlayer, unknown, PlayerFields>; onNext?: () => void };

export function PlayerDetails({ control, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const [name, number] = useWatch({ control, name: ["name", "number"] });
  const position = useController({ control, name: "position" }).field;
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
        placeholder={t("teams.unnamedPlayer", { number })}
        autoCapitalize="words"
        autoCorrect={false}
        {...(onNext && { autoFocus: true, returnKeyType: "next", onSubmitEditing: onNext })}
        testID="player-name"
      />
      <FormText
        control={control}
        name="shirtName"
        label={t("teams.shirtName")}
        placeholder={suggestShirtName(tidy(name))}
        autoCapitalize="words"
        autoCorrect={false}
        testID="player-shirt-name"
      />
      <ChoiceField
        label={t("teams.position")}
        choices={choicesOf("position", POSITIONS, (value) => t(`common.position.${value}`))}
        value={position.value}
        onChange={position.onChange}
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
