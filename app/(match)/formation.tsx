import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { FormationFields } from "@/component/match/lineup/FormationFields";
import { SIDES } from "@/rules/core/model";
import { formationsForm, suggestFormations } from "@/rules/match/formation";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { keepFormations } from "@/state/match/matchSetup";

function FormationsForm({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(formationsForm, suggestFormations(squads));
  const { control } = form;
  const { save } = useSave(form, keepFormations);
  const ticks = useWatch({ control, name: ["home.keep", "away.keep"] });
  return (
    <PushedScreen
      title={t("match.formation.title")}
      action={<SaveButton disabled={!ticks.includes(true)} onPress={save} />}
    >
      <Text className="text-body text-muted">{t("match.formation.hint")}</Text>
      {SIDES.map((side) => (
        <FormationFields key={side} control={control} squad={squads[side]} />
      ))}
    </PushedScreen>
  );
}

export function FormationScreen(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  if (squads) return <FormationsForm squads={squads} />;
  return (
    <PushedScreen title={t("match.formation.title")}>
      <NoMatch />
    </PushedScreen>
  );
}
