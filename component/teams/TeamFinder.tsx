import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/component/form/Field";
import { TextField } from "@/component/form/TextField";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { List } from "@/component/ui/List";
import type { Side } from "@/rules/core/model";
import { searchTeams, type TeamListing } from "@/rules/teams/teams";
import { readLeague } from "@/state/teams/teams";

/** One row beyond the screen, since rows that swipe are slow to mount. */
const DRAW_DISTANCE = 70;

type Props = {
  listings: readonly TeamListing[];
  renderTeam: (listing: TeamListing) => ReactElement;
  /** The side of the match that a team added here will take. */
  chosenFor?: Side;
};

/** The saved teams under a search field, with the two ways to get another. */
export function TeamFinder({ listings, renderTeam, chosenFor }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const found = useMemo(() => searchTeams(listings, query), [listings, query]);
  const readable = readLeague() !== null;

  function getTeam(way: "add" | "import"): void {
    // An old search would hide the team that is about to be added.
    setQuery("");
    if (way === "add") navigation.navigate("TeamEditor", { chosenFor });
    else navigation.navigate("ImportSquad");
  }

  return (
    <>
      <View className="gap-3 px-4 pb-3 pt-2">
        <View className="flex-row gap-2">
          <Button
            compact
            grow
            label={t("teams.add")}
            onPress={() => getTeam("add")}
            testID="add-team"
          />
          <Button
            compact
            grow
            tone="outline"
            label={t("teams.import")}
            disabled={!readable}
            onPress={() => getTeam("import")}
            testID="import-team"
          />
        </View>
        {!readable && <FieldError error={t("teams.squadsUnreadable")} />}
        {listings.length > 0 && (
          <TextField
            label={t("teams.search")}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
            testID="team-search"
          />
        )}
      </View>
      {listings.length === 0 ? (
        <EmptyState icon="people-outline" title={t("teams.empty")} hint={t("teams.emptyHint")} />
      ) : (
        <List
          data={found}
          keyExtractor={({ team }) => team.id}
          renderItem={({ item }) => renderTeam(item)}
          drawDistance={DRAW_DISTANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t("teams.noneFound")}
              hint={t("teams.noneFoundHint")}
            />
          }
        />
      )}
    </>
  );
}
