import { useMemo, useState, type ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { useSize } from "@/component/ui/useSize";
import { withChoice, type Choice, type PastedSheet } from "@/rules/teams/sheet/form";
import { useTables } from "@/state/core/tables";
import { previewSheet, type SheetTarget } from "@/state/teams/teamSheet";
import { SheetRows } from "./SheetRows";
import { SheetSummary } from "./SheetSummary";
import { SheetText } from "./SheetText";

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
  const [top, onLayout] = useSize();
  // While lines are ticked, all that is above them keeps its height, so that none moves under the
  // thumb: the text gives up the room that the summary needs.
  const [held, setHeld] = useState<{ sheet: string; height?: number }>();
  const minHeight = held?.sheet === sheet ? held.height : undefined;

  function choose(choice: Choice): void {
    setHeld({ sheet, height: top?.height });
    setValue("choices", withChoice(choices, choice));
  }

  return (
    <View className="gap-2" testID={plan.rows.length > 0 ? "sheet-preview" : undefined}>
      <View className="gap-2" style={{ minHeight }} onLayout={onLayout}>
        <View style={minHeight !== undefined && styles.yielding}>
          <SheetText onFocus={() => setHeld(undefined)} />
        </View>
        {plan.rows.length > 0 && <SheetSummary preview={preview} onOtherTeam={onOtherTeam} />}
        {plan.side && (
          <CheckRow
            label={t(`teams.sheet.lineup.${lineupLabel}`, { starters: plan.side.size })}
            value={plan.setsLineup}
            onChange={(value) => setValue("setsLineup", value)}
            testID="first-eleven"
          />
        )}
      </View>
      <SheetRows plan={plan} teamId={teamId} color={color} onChoose={choose} />
    </View>
  );
}

const styles = StyleSheet.create({
  yielding: { height: 72, flexGrow: 1, overflow: "hidden" },
});
