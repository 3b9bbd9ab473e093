import { useMemo, type ReactElement } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { FormText } from "@/component/form/FormText";
import type { Player } from "@/rules/core/model";
import type { PastedSheet } from "@/rules/teams/sheet/form";
import { LONGEST_SHEET, readSheet, USUAL_STARTERS } from "@/rules/teams/sheet/sheet";
import { SheetPreview } from "./SheetPreview";

/** Room for the whole example, in large text too. */
const ROOMY = { minHeight: 140 };

type Props = { squad: readonly Player[]; color: string };

/** The text of a team sheet and what it will do to `squad`. It stands in a `FormProvider`. */
export function SheetFields({ squad, color }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PastedSheet>();
  const text = useWatch({ control, name: "sheet" });
  const { field: firstEleven } = useController({ control, name: "firstElevenStart" });
  const sheet = useMemo(() => readSheet(text, firstEleven.value), [text, firstEleven.value]);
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
        {...(text.length > LONGEST_SHEET && { error: t("teams.sheet.tooLong") })}
      />
      {sheet.players.length > 0 && !sheet.namesStarters && (
        <CheckRow
          label={t("teams.sheet.firstStart", { starters: USUAL_STARTERS })}
          value={firstEleven.value}
          onChange={firstEleven.onChange}
          testID="first-eleven"
        />
      )}
      {sheet.lines.length > 0 && <SheetPreview sheet={sheet} squad={squad} color={color} />}
    </View>
  );
}
