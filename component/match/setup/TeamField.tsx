import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { Field } from "@/component/form/Field";
import { Tappable } from "@/component/touch/Tappable";
import { Badge } from "@/component/ui/Badge";
import { Icon } from "@/component/ui/Icon";
import { findRow } from "@/rules/core/change";
import type { Side } from "@/rules/core/model";
import type { TypedFixture } from "@/rules/match/fixture";
import type { Fixture } from "@/rules/match/match";
import { useTables } from "@/state/core/tables";
import { colors } from "@/theme/tokens";

export type FixtureControl = Control<TypedFixture, unknown, Fixture>;
type Props = { control: FixtureControl; side: Side };

export function TeamField({ control, side }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: `${side}TeamId` });
  const team = useTables((tables) => findRow(tables.teams, field.value));
  const label = t(`match.team.${side}`);
  const text = team?.name ?? t("match.chooseTeam");
  const message = fieldState.error?.message;
  return (
    <Field label={label} error={message && t(message, { defaultValue: message })}>
      <Tappable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => navigation.navigate("TeamPicker", { side })}
        testID={`${side}-team`}
        className={`min-h-12 flex-row items-center gap-3 rounded-lg border bg-field px-3 py-1 active:opacity-60 ${message ? "border-danger" : "border-line"}`}
      >
        {team && <Badge text={team.code} color={team.color} />}
        <Text className={`flex-1 text-body ${team ? "font-semibold text-ink" : "text-muted"}`}>
          {text}
        </Text>
        <Icon name="chevron-forward" color={colors.muted} />
      </Tappable>
    </Field>
  );
}
