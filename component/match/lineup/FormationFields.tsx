import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { FormText } from "@/component/form/FormText";
import type { Formations } from "@/rules/match/formation";
import { withStatus } from "@/rules/match/lineupEdits";
import type { Squad } from "@/rules/match/squads";

type Props = { control: Control<Formations>; squad: Squad };

export function FormationFields({ control, squad }: Props): ReactElement {
  const { t } = useTranslation();
  const { side, team } = squad;
  const { field: keep } = useController({ control, name: `${side}.keep` });
  const starters = withStatus(squad, "starter").length;
  const reserves = withStatus(squad, "reserve").length;
  return (
    <View className="gap-2 rounded-lg border border-edge p-3">
      <CheckRow
        label={t("match.formation.keep", { team: team.name })}
        value={keep.value}
        onChange={keep.onChange}
        testID={`keep-${side}`}
      />
      <Text className="text-caption text-muted">
        {t("match.formation.count", { starters, reserves })}
      </Text>
      {keep.value && (
        <FormText
          control={control}
          name={`${side}.name`}
          label={t("match.formation.name", { code: team.code })}
          placeholder={t("match.formation.example")}
          autoCorrect={false}
          testID={`formation-${side}`}
        />
      )}
      {keep.value && team.savedLineup.length > 0 && (
        <Text className="text-caption text-muted">{t("match.formation.replaces")}</Text>
      )}
    </View>
  );
}
