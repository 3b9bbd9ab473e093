import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import { Icon } from "@/component/ui/Icon";
import { ItemButton } from "@/component/ui/ItemButton";
import { ListCard } from "@/component/ui/ListCard";
import { Pill } from "@/component/ui/Pill";
import { findCopy, type BundledTeam } from "@/rules/teams/bundled";
import { useTables } from "@/state/core/tables";
import { importClub, importClubAgain } from "@/state/teams/teams";
import { colors } from "@/theme/tokens";

/** A bundled club, which one tap copies into the user's teams. */
export const ClubRow = memo(function ClubRow({ club }: { club: BundledTeam }): ReactElement {
  const { t } = useTranslation();
  const copyName = useTables((tables) => findCopy(tables, club)?.name);
  const renamed = copyName !== undefined && copyName !== club.name;
  const size = t("teams.playerCount", { count: club.players.length });
  const held = renamed ? t("teams.importedAs", { name: copyName }) : t("teams.imported");
  return (
    <View className="px-4 pb-2">
      <ListCard
        title={club.name}
        detail={copyName ? held : size}
        leading={<Badge text={club.code} color={club.color} />}
        onPress={() => importClub(club)}
        testID={`import-${club.name}`}
      >
        {renamed ? (
          <Pill
            label={t("teams.importAgain")}
            spoken={`${t("teams.importAgain")}: ${club.name}`}
            onPress={() => importClubAgain(club)}
            className="max-w-[40%]"
            testID={`import-again-${club.name}`}
          />
        ) : copyName ? (
          <View className="w-11 items-center">
            <Icon name="checkmark-circle" size={30} color={colors.green} />
          </View>
        ) : (
          <ItemButton does="download" name={club.name} onPress={() => importClub(club)} />
        )}
      </ListCard>
    </View>
  );
});
