import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useShallow } from "zustand/react/shallow";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { SheetFields } from "@/component/teams/SheetFields";
import { SquadButtons } from "@/component/teams/SquadButtons";
import { SquadRow } from "@/component/teams/SquadRow";
import { TeamDetails } from "@/component/teams/TeamDetails";
import { useTeamForm } from "@/component/teams/useTeamForm";
import { Button } from "@/component/ui/Button";
import { List } from "@/component/ui/List";
import { STILL_IF_IT_FITS } from "@/component/ui/ScrollView";
import { Section } from "@/component/ui/Section";
import { findRow } from "@/rules/core/change";
import type { Player, Side } from "@/rules/core/model";
import { playersOf } from "@/rules/teams/players";
import { useTables } from "@/state/core/tables";
import { saveTeamWithSheet } from "@/state/teams/teamSheet";

function Scroller(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...STILL_IF_IT_FITS} bottomOffset={48} {...props} />;
}

/** With `chosenFor`, the new team is that side's in Match setup as soon as it is saved. */
type Props = StaticScreenProps<{ teamId?: string; chosenFor?: Side }>;

export function TeamEditorScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Player>>(null);
  const [pasting, setPasting] = useState(false);
  const [teamId, form] = useTeamForm(params.teamId);
  const picked = params.chosenFor && { side: params.chosenFor, teamId };
  const { save, saveAndStay } = useSave(form, (edited) => saveTeamWithSheet(teamId, edited), {
    next: picked && (() => navigation.dispatch(StackActions.popTo("MatchSetup", { picked }))),
    onInvalid: () => list.current?.scrollToTop(),
  });
  const [name, color, sheet] = useWatch({
    control: form.control,
    name: ["name", "color", "sheet"],
  });
  const squad = useTables(useShallow((tables) => playersOf(tables, teamId)));
  const exists = useTables((tables) => findRow(tables.teams, teamId) !== undefined);
  const previewing = sheet.trim() !== "";

  const header = (
    <View className="gap-4 px-4 pb-4 pt-2">
      <TeamDetails control={form.control} isNew={!params.teamId} />
      <Section
        title={previewing ? t("teams.squad") : t("teams.playerCount", { count: squad.length })}
      >
        {pasting ? (
          <FormProvider {...form}>
            <SheetFields teamId={teamId} teamName={name} into="team" color={color} />
          </FormProvider>
        ) : (
          <Button
            compact
            label={t("teams.sheet.paste")}
            onPress={() => setPasting(true)}
            testID="paste-sheet"
          />
        )}
        {!previewing && (
          // Players need a saved team. One that is saved already keeps its edits for Save or Discard.
          <SquadButtons
            teamId={teamId}
            squad={squad}
            withTeam={(next) => (exists ? next() : saveAndStay(next))}
          />
        )}
      </Section>
    </View>
  );

  return (
    <PushedScreen
      title={t(params.teamId ? "teams.editTeam" : "teams.newTeam")}
      scrolls={false}
      action={<SaveButton onPress={save} />}
    >
      <List
        ref={list}
        data={previewing ? undefined : squad}
        keyExtractor={(player) => player.id}
        renderItem={({ item }) => <SquadRow player={item} color={color} />}
        renderScrollComponent={Scroller}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={
          pasting ? null : (
            <Text className="px-4 pb-4 text-body text-muted">{t("teams.noPlayersHint")}</Text>
          )
        }
      />
    </PushedScreen>
  );
}
