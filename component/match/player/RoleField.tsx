import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormText } from "@/component/form/FormText";
import { Pill } from "@/component/ui/Pill";
import { listedRole, roleName, shortRole } from "@/i18n/roles";
import { ROLE_CODES } from "@/rules/teams/roles";
import type { CardControl } from "./useCardForm";

type Props = { control: CardControl; folded?: boolean };

/** Free text, which a tap on a listed role fills in and a second tap clears. */
export function RoleField({ control, folded }: Props): ReactElement {
  const [open, setOpen] = useState(!folded);
  const { t } = useTranslation();
  const { field } = useController({ control, name: "role" });
  const chosen = listedRole(t, field.value);
  return (
    <View className="gap-2">
      <FormText
        control={control}
        name="role"
        label={t("match.card.role")}
        placeholder={t("match.card.roleHint")}
        testID="player-role"
      />
      {folded && (
        <Pill
          label={t("match.card.roles")}
          icon={open ? "chevron-up" : "chevron-down"}
          onPress={() => setOpen(!open)}
          className="self-start"
          testID="role-list"
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-y-2">
        {open &&
          ROLE_CODES.map((code) => (
            <Pill
              key={code}
              label={shortRole(t, code)}
              spoken={`${shortRole(t, code)}, ${roleName(t, code)}`}
              selected={code === chosen}
              onPress={() => field.onChange(code === chosen ? "" : roleName(t, code))}
              className="w-[23%]"
              testID={`role-${code}`}
            />
          ))}
      </View>
    </View>
  );
}
