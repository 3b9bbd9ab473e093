import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormText } from "@/component/form/FormText";
import { Section } from "@/component/ui/Section";
import { RoleField } from "./RoleField";
import type { CardControl } from "./useCardForm";

type Props = { control: CardControl };

export function RoleFields({ control, folded }: Props & { folded?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RoleField control={control} folded={folded} />
      <FormText
        multiline
        control={control}
        name="notes"
        label={t("match.card.notes")}
        testID="player-match-notes"
      />
    </>
  );
}

export function VerdictFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("match.card.verdict")}>
      <View className="gap-5">
        <FormText
          control={control}
          name="rating"
          label={t("match.card.rating")}
          keyboardType="number-pad"
          selectTextOnFocus
          testID="player-rating"
        />
        {(["judgment", "conclusion"] as const).map((name) => (
          <FormText
            key={name}
            multiline
            control={control}
            name={name}
            label={t(`match.card.${name}`)}
            testID={`player-${name}`}
          />
        ))}
      </View>
    </Section>
  );
}
