import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { SheetFields } from "@/component/teams/SheetFields";
import { Section } from "@/component/ui/Section";
import { findRow } from "@/rules/core/change";
import { NO_SHEET, sheetForm } from "@/rules/teams/sheet/form";
import { useTables } from "@/state/core/tables";
import { saveSheet } from "@/state/teams/teamSheet";

export function LineupSheetScreen({ route }: StaticScreenProps<{ teamId: string }>): ReactElement {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useState(route.params.teamId);
  const team = useTables((tables) => findRow(tables.teams, teamId));
  const target = { teamId, teamName: team?.name ?? "", into: "lineup" } as const;
  const form = useZodForm(sheetForm, NO_SHEET);
  const { save } = useSave(form, (pasted) => saveSheet(target, pasted));

  function changeTeam(otherId: string): void {
    form.setValue("choices", []);
    setTeamId(otherId);
  }

  return (
    <PushedScreen title={t("match.lineup.paste")} action={<SaveButton onPress={save} />}>
      <Section title={team?.name ?? ""}>
        <Text className="text-body text-muted">{t("match.lineup.sheetHint")}</Text>
      </Section>
      <FormProvider {...form}>
        {team && <SheetFields {...target} color={team.color} onOtherTeam={changeTeam} />}
      </FormProvider>
    </PushedScreen>
  );
}
