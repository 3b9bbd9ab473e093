import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/component/form/Field";
import { TextField } from "@/component/form/TextField";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { TeamRow } from "@/component/teams/TeamRow";
import { useListings } from "@/component/teams/useListings";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { useTables } from "@/state/tables";
import { readLeague } from "@/state/teams";

/** One row beyond the screen. */
const DRAW_DISTANCE = 70;

function NewTeamButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readable = readLeague() !== null;
  return (
    <View className="gap-2 px-4 pb-3">
      <View className="flex-row gap-2">
        <Button
          compact
          grow
          label={t("teams.add")}
          onPress={() => navigation.navigate("TeamEditor", {})}
          testID="add-team"
        />
        <Button
          compact
          grow
          tone="outline"
          label={t("teams.import")}
          disabled={!readable}
          onPress={() => navigation.navigate("ImportSquad")}
          testID="import-team"
        />
      </View>
      {!readable && <FieldError error={t("teams.squadsUnreadable")} />}
    </View>
  );
}

function TeamList(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const found = useListings(query);
  return (
    <>
      <View className="px-4 pb-3">
        <TextField
          label={t("teams.search")}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          testID="team-search"
        />
      </View>
      <FlashList
        data={found}
        keyExtractor={({ team }) => team.id}
        renderItem={({ item }) => <TeamRow team={item.team} playerCount={item.playerCount} />}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon="search" title={t("teams.noneFound")} hint={t("teams.noneFoundHint")} />
        }
      />
    </>
  );
}

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const empty = useTables((tables) => tables.teams.length === 0);
  return (
    <PushedScreen title={t("teams.title")} scrolls={false}>
      <NewTeamButtons />
      {empty ? (
        <EmptyState icon="people-outline" title={t("teams.empty")} hint={t("teams.emptyHint")} />
      ) : (
        <TeamList />
      )}
    </PushedScreen>
  );
}
