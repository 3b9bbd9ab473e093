import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { Badge } from "@/component/ui/Badge";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { IconButton } from "@/component/ui/IconButton";
import { kitsOf } from "@/component/ui/kits";
import { ScrollView } from "@/component/ui/ScrollView";
import { SIDES, type Side } from "@/rules/core/model";
import { playersOnBench } from "@/rules/match/candidates";
import { statusIn, type Lineup } from "@/rules/match/lineup";
import type { Member, Squads } from "@/rules/match/squads";
import { pickShirt, toggleMoving, type Purpose } from "@/state/tagging/picker";
import { showTeamTab } from "@/state/tagging/sheet";
import { colors, textSizes, TOUCH } from "@/theme/tokens";
import { NewShirtForm } from "./NewShirtForm";
import { WordButton } from "./WordButton";

const WORDS_WIDTH = 80;

function stateOf(t: TFunction, lineup: Lineup, member: Member): string {
  if (lineup.sentOff.has(member.id)) return t("tagging.state.sentOff");
  const status = statusIn(lineup, member);
  const where = lineup.replaced.has(member.id)
    ? t("tagging.state.off")
    : t(`tagging.state.${status}`);
  return lineup.cautioned.has(member.id) ? `${where} · ${t("tagging.state.booked")}` : where;
}

type Props = {
  squads: Squads;
  lineup: Lineup;
  side: Side;
  purpose: Purpose | null;
};

/** A team's whole squad, with who is off or sent off, and a way to add a shirt that it lacks. */
export function SquadTab({ squads, lineup, side, purpose }: Props): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const squad = squads[side];
  const benchOnly = purpose === "enters";
  const members = benchOnly ? playersOnBench(squad, lineup) : squad.members;
  const kit = kitsOf(squads)[side];
  return (
    <>
      <View style={styles.tabs}>
        {!benchOnly && (
          <IconButton
            icon="chevron-back"
            label={t("tagging.follow.showShirts")}
            waits
            onTouch={() => showTeamTab(null)}
            testID="team-tab-close"
          />
        )}
        {(benchOnly ? [] : SIDES).map((tab) => (
          <WordButton
            key={tab}
            width={TOUCH + 8}
            label={squads[tab].team.code}
            filled={tab === side}
            waits
            onTouch={() => showTeamTab(tab)}
            testID={`team-tab-${tab}`}
          />
        ))}
        <WordButton
          width={WORDS_WIDTH}
          grow
          filled={adding}
          label={t("tagging.addShirt")}
          onTouch={() => setAdding(!adding)}
          testID="add-shirt"
        />
        {(purpose === "player" || purpose === "follow") && (
          <WordButton
            width={WORDS_WIDTH}
            grow
            label={t("tagging.moveTitle")}
            waits
            onTouch={toggleMoving}
            testID="move-shirts"
          />
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {adding && <NewShirtForm side={side} />}
        {members.length === 0 && !adding && (
          <EmptyNote text={t(benchOnly ? "tagging.follow.nobodyLeft" : "tagging.noPlayers")} />
        )}
        {(adding ? [] : members).map((member) => {
          const state = stateOf(t, lineup, member);
          return (
            <TouchDown
              key={member.id}
              waits
              label={`${squad.team.code} ${member.number} ${member.shirtName}, ${state}`}
              onTouch={() => pickShirt(member)}
              style={styles.player}
              testID={`player-${side}-${member.number}`}
            >
              <Badge text={member.number} color={kit} />
              <View style={styles.words}>
                <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.name}>
                  {member.shirtName}
                </Text>
                <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.state}>
                  {state}
                </Text>
              </View>
            </TouchDown>
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", paddingHorizontal: 4, paddingVertical: 2 },
  list: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: 4 },
  player: {
    width: "50%",
    height: TOUCH + 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: colors.field,
  },
  words: { flex: 1 },
  name: { fontSize: textSizes.body, fontWeight: "600", color: colors.ink },
  state: { fontSize: textSizes.fine, color: colors.muted },
});
