import { useMemo, type ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { FormText } from "@/component/form/FormText";
import { withChoice, type PastedSheet } from "@/rules/teams/sheet/form";
import { LONGEST_SHEET } from "@/rules/teams/sheet/sheet";
import { useTables } from "@/state/core/tables";
import { previewSheet, type SheetTarget } from "@/state/teams/teamSheet";
import { SheetRows } from "./SheetRows";
import { SheetSummary } from "./SheetSummary";

/** Room for the whole example, in large text too. */
const ROOMY = { minHeight: 140 };

type Props = SheetTarget & {
  color: string;
  /** Given where the sheet can go to the opponent instead. */
  onOtherTeam?: (teamId: string) => void;
};

/** The text of a team sheet, and what it will do to the team. It stands in a `FormProvider`. */
export function SheetFields({ teamId, teamName, into, color, onOtherTeam }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PastedSheet>();
  const [sheet, choices, setsLineup] = useWatch({
    control,
    name: ["sheet", "choices", "setsLineup"],
  });
  const tables = useTables();
  const preview = useMemo(
    () => previewSheet(tables, { teamId, teamName, into }, { sheet, choices, setsLineup }),
    [tables, teamId, teamName, into, sheet, choices, setsLineup],
  );
  const { plan } = preview;
  const lineupLabel = plan.isLate ? "late" : plan.side?.byHeadings ? "named" : "first";
  return (
    <View className="gap-2">
      <FormText
        control={control}
        name="sheet"
        label={t("teams.sheet.label")}
        placeholder={t("teams.sheet.example")}
        multiline
        style={ROOMY}
        autoFocus
        autoCorrect={false}
        testID="sheet-text"
        {...(sheet.length > LONGEST_SHEET && { error: t("teams.sheet.tooLong") })}
      />
      {plan.rows.length > 0 && (
        <View className="gap-2" testID="sheet-preview">
          <SheetSummary preview={preview} onOtherTeam={onOtherTeam} />
          {plan.side && (
            <CheckRow
              label={t(`teams.sheet.lineup.${lineupLabel}`, { starters: plan.side.size })}
              value={plan.setsLineup}
              onChange={(value) => setValue("setsLineup", value)}
              testID="first-eleven"
            />
          )}
          <SheetRows
            plan={plan}
            teamId={teamId}
            color={color}
            onChoose={(choice) => setValue("choices", withChoice(choices, choice))}
          />
        </View>
      )}
    </View>
  );
}
