import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import { Icon } from "@/component/ui/Icon";
import { IconButton } from "@/component/ui/IconButton";
import { ListCard } from "@/component/ui/ListCard";
import { findCopy, type BundledTeam } from "@/rules/teams/bundled";
import { useTables } from "@/state/tables";
import { importClub } from "@/state/teams";
import { colors } from "@/theme/tokens";

/** A bundled club, which one tap copies into the user's teams. */
export const ClubRow = memo(function ClubRow({ club }: { club: BundledTeam }): ReactElement {
  const { t } = useTranslation();
  const imported = useTables((tables) => findCopy(tables, club) !== undefined);
  return (
    <View className="px-4 pb-2">
      <ListCard
        title={club.name}
        detail={
          imported ? t("teams.imported") : t("teams.playerCount", { count: club.players.length })
        }
        leading={<Badge text={club.code} color={club.color} />}
        onPress={() => importClub(club)}
        testID={`import-${club.name}`}
      >
        {imported ? (
          <View className="w-11 items-center">
            <Icon name="checkmark-circle" size={30} color={colors.green} />
          </View>
        ) : (
          <IconButton
            icon="download-outline"
            color={colors.blue}
            label={t("teams.importNamed", { name: club.name })}
            onPress={() => importClub(club)}
          />
        )}
      </ListCard>
    </View>
  );
});
