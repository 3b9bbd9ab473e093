import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormText } from "@/component/form/FormText";
import { Section } from "@/component/ui/Section";
import { RoleField } from "./RoleField";
import type { CardControl } from "./useCardForm";

type Props = { control: CardControl };

export function RoleFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RoleField control={control} />
      <FormText
        multiline
        control={control}
        name="notes"
        label={t("playerCard.notes")}
        testID="player-match-notes"
      />
    </>
  );
}

export function VerdictFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("playerCard.verdict")}>
      <View className="gap-5">
        <FormText
          control={control}
          name="rating"
          label={t("playerCard.rating")}
          keyboardType="number-pad"
          selectTextOnFocus
          testID="player-rating"
        />
        <FormText
          multiline
          control={control}
          name="judgment"
          label={t("playerCard.judgment")}
          testID="player-judgment"
        />
        <FormText
          multiline
          control={control}
          name="conclusion"
          label={t("playerCard.conclusion")}
          testID="player-conclusion"
        />
      </View>
    </Section>
  );
}
