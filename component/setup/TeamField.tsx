import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "@/component/form/Field";
import { PickerBox } from "@/component/form/PickerBox";
import { Badge } from "@/component/ui/Badge";
import { findRow } from "@/rules/change";
import type { TypedFixture } from "@/rules/fixture";
import type { Fixture } from "@/rules/match";
import type { Side } from "@/rules/model";
import { useTables } from "@/state/tables";

export type FixtureControl = Control<TypedFixture, unknown, Fixture>;
type Props = { control: FixtureControl; side: Side };

export function TeamField({ control, side }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: `${side}TeamId` });
  const team = useTables((tables) => findRow(tables.teams, field.value));
  const label = t(`setup.team.${side}`);
  const message = fieldState.error?.message;
  return (
    <Field label={label} error={message && t(message, { defaultValue: message })}>
      <PickerBox
        label={label}
        text={team?.name ?? t("setup.chooseTeam")}
        empty={!team}
        invalid={fieldState.invalid}
        leading={team && <Badge text={team.code} color={team.color} />}
        icon="chevron-forward"
        onPress={() => navigation.navigate("TeamPicker", { side })}
        testID={`${side}-team`}
      />
    </Field>
  );
}
