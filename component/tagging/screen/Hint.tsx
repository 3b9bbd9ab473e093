import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { directions } from "@/component/pitch/PitchView";
import { IconButton } from "@/component/ui/IconButton";
import type { Tables } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import type { Squads } from "@/rules/match/squads";
import { isFollowing, selectFollowed } from "@/rules/tagging/follow";
import type { Gesture } from "@/state/tagging/hints";
import type { Step } from "@/state/tagging/sheet";
import { isTurned } from "@/state/tagging/shownLineup";
import { useSettled } from "@/state/tagging/watch";
import { colors, fonts, textSizes } from "@/theme/tokens";

type Hinted = Gesture | "receive" | "receiveTeam";

/** The gestures that would have saved a touch at each step, the likeliest first. */
const SHORTCUTS: Partial<Record<Step["kind"], Gesture[]>> = {
  rest: ["follow", "slide", "flick"],
  adjective: ["flick"],
  player: ["slide"],
  location: ["slide"],
};

function hintAt(tables: Tables, kind: Step["kind"]): Hinted | undefined {
  const { learned = [], followBoard } = selectSettings(tables);
  const resting = kind === "rest" && isFollowing(tables);
  if (resting && !learned.includes("slide") && selectFollowed(tables)?.action.kind === "reception")
    return followBoard === "teams" ? "receiveTeam" : "receive";
  return SHORTCUTS[kind]?.find(
    (each) => !learned.includes(each) && !(resting && each === "follow"),
  );
}

function Line({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const [hint, turned] = useSettled(
    (tables, { step }) => [hintAt(tables, step.kind), isTurned(tables)] as const,
  );
  return (
    <Text
      numberOfLines={2}
      allowFontScaling={false}
      style={styles.hint}
      testID={hint && `hint-${hint}`}
    >
      {hint
        ? t(`tagging.hint.${hint}`)
        : directions(t, { squads, turned }).reverse().join("   ·   ")}
    </Text>
  );
}

/** A hint for a gesture that has not been used yet, or else which way the teams attack; and Help. */
export const Hint = memo(function Hint({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Line squads={squads} />
      <IconButton
        waits
        icon="help-circle-outline"
        color={colors.sky}
        label={t("tagging.help.title")}
        onTouch={() => navigation.navigate("Help")}
        testID="open-help"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  hint: {
    flex: 1,
    paddingLeft: 8,
    fontFamily: fonts.condensed,
    fontSize: textSizes.body,
    lineHeight: 18,
    color: colors.sky,
    textAlign: "center",
  },
});
