import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormText } from "@/component/form/FormText";
import { Section } from "@/component/ui/Section";
import type { CardControl } from "./RoleField";

export function VerdictFields({ control }: { control: CardControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("playerCard.verdict")}>
      <View className="gap-5">
        <FormText
          multiline
          control={control}
          name="conclusion"
          label={t("playerCard.conclusion")}
          testID="player-conclusion"
        />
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
      </View>
    </Section>
  );
}
