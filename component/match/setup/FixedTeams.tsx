import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { DetailRow } from "@/component/ui/DetailRow";
import { SIDES } from "@/rules/core/model";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

/** The teams of the current match, which its entries depend on. */
export function FixedTeams(): ReactElement | null {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  if (!squads) return null;
  return (
    <View>
      {SIDES.map((side) => (
        <DetailRow key={side} label={t(`match.team.${side}`)} value={squads[side].team.name} />
      ))}
      <Text className="pt-2 text-caption text-muted">{t("match.teamsFixed")}</Text>
    </View>
  );
}
