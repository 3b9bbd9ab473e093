import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { SheetFields } from "@/component/teams/SheetFields";
import { Section } from "@/component/ui/Section";
import { findRow } from "@/rules/core/change";
import { playersOf } from "@/rules/teams/players";
import { sheetForm } from "@/rules/teams/sheet/form";
import { useTables } from "@/state/core/tables";
import { saveLineupSheet } from "@/state/teams/teamSheet";

export function LineupSheetScreen({ route }: StaticScreenProps<{ teamId: string }>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const team = useTables((tables) => findRow(tables.teams, teamId));
  const squad = useTables(useShallow((tables) => playersOf(tables, teamId)));
  const form = useForm({
    resolver: zodResolver(sheetForm),
    defaultValues: { sheet: "", firstElevenStart: true },
  });
  const { save } = useSave(form, (pasted) => saveLineupSheet(teamId, pasted));
  return (
    <PushedScreen title={t("match.lineup.paste")} action={<SaveButton onPress={save} />}>
      <Section title={team?.name ?? ""}>
        <Text className="text-body text-muted">{t("match.lineup.sheetHint")}</Text>
      </Section>
      <FormProvider {...form}>
        {team && <SheetFields squad={squad} color={team.color} />}
      </FormProvider>
    </PushedScreen>
  );
}
