import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useShallow } from "zustand/react/shallow";
import { useLeaveGuard } from "@/component/form/useLeaveGuard";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { SquadRow } from "@/component/teams/SquadRow";
import { TeamDetails } from "@/component/teams/TeamDetails";
import { useTeamForm } from "@/component/teams/useTeamForm";
import { Button } from "@/component/ui/Button";
import { Section } from "@/component/ui/Section";
import type { Player } from "@/rules/core/model";
import { freeShirts, MATCHDAY_SHIRTS, playersOf } from "@/rules/teams/players";
import { useTables } from "@/state/tables";
import { addShirts } from "@/state/teams";

function Scroller(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={48} {...props} />;
}

/** Adding a player saves the team first, so a squad is on disk as it is typed. */
export function TeamEditorScreen({ route }: StaticScreenProps<{ teamId?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Player>>(null);
  const { teamId, form, afterSaving } = useTeamForm(route.params.teamId, () =>
    list.current?.scrollToTop(),
  );
  const leave = useLeaveGuard(form.formState.isDirty);
  const color = useWatch({ control: form.control, name: "color" });
  const squad = useTables(useShallow((tables) => playersOf(tables, teamId)));

  const header = (
    <View className="gap-4 p-4">
      <TeamDetails control={form.control} />
      <Section title={t("teams.playerCount", { count: squad.length })}>
        <View className="flex-row gap-2">
          <Button
            compact
            grow
            tone="outline"
            label={t("teams.addPlayer")}
            disabled={freeShirts(squad).length === 0}
            onPress={afterSaving(() => navigation.navigate("PlayerEditor", { teamId }))}
            testID="add-player"
          />
          <Button
            compact
            grow
            tone="outline"
            label={t("teams.addShirts", { last: MATCHDAY_SHIRTS })}
            disabled={freeShirts(squad, MATCHDAY_SHIRTS).length === 0}
            onPress={afterSaving(() => addShirts(teamId))}
            testID="add-shirts"
          />
        </View>
      </Section>
    </View>
  );

  return (
    <PushedScreen
      title={t(route.params.teamId ? "teams.editTeam" : "teams.newTeam")}
      scrolls={false}
      action={
        <Button compact label={t("common.save")} onPress={afterSaving(leave)} testID="confirm" />
      }
    >
      <FlashList
        ref={list}
        data={squad}
        keyExtractor={(player) => player.id}
        renderItem={({ item }) => <SquadRow player={item} color={color} />}
        renderScrollComponent={Scroller}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text className="px-4 pb-4 text-body text-muted">{t("teams.noPlayersHint")}</Text>
        }
      />
    </PushedScreen>
  );
}
