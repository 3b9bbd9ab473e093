import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { OutcomeMark } from "@/component/ui/OutcomeMark";
import { stripeOf } from "@/component/ui/stripeOf";
import { creditName, entryDetail, entryTitle } from "@/i18n/describe";
import { findRow } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import { isEvent } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { formatClock, formatMinute } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import type { Squads } from "@/rules/match/squads";
import { isUnfinished } from "@/rules/tagging/unfinished";
import { useTables } from "@/state/core/tables";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

const MARKS = {
  goal: <Icon name="football" size={textSizes.body} />,
  success: <OutcomeMark outcome="success" size={textSizes.body} />,
  failure: <OutcomeMark outcome="failure" size={textSizes.body} />,
};

function markOf(actions: Tables["actionTypes"], entry: Entry): keyof typeof MARKS | null {
  const action = isEvent(entry) && findRow(actions, entry.actionTypeId);
  if (!action) return null;
  const adjective = findAdjective(action, entry.adjective);
  return (adjective?.goal ?? action.goal) ? "goal" : (adjective?.outcome ?? null);
}

type Props = {
  entry: Entry;
  squads: Squads;
  /** Said before whom the entry is about. */
  caption?: string;
  /** Lets a long note take all the lines that it needs, in place of one. */
  whole?: boolean;
  onPress: () => void;
  testID: string;
  /** The button on the right. */
  children?: ReactNode;
};

/** One entry of any kind, as the log, the video and the Player card list it. */
export function EntryRow(props: Props): ReactElement {
  const { entry, squads, caption, whole, onPress, testID, children } = props;
  const { t } = useTranslation();
  const actions = useTables((tables) => tables.actionTypes);
  const stripe = useTables((tables) => stripeOf(tables, entry));
  const format = useTables(selectFormat);
  const mark = markOf(actions, entry);
  const lines = whole ? undefined : 1;
  const about = entry.kind === "note" && creditName(squads, null, entry.playerId ?? null);
  const detail = entry.kind === "note" ? entry.text : entryDetail(t, entry, squads);
  const missing =
    isUnfinished(entry, actions) && t(detail ? "tagging.addOutcome" : "tagging.addPlayer");
  return (
    <View style={styles.card}>
      <Tappable
        role="button"
        accessibilityHint={mark ? t(`log.mark.${mark}`) : undefined}
        onPress={onPress}
        className="active:opacity-60"
        style={[styles.face, { borderLeftColor: stripe }]}
        testID={testID}
      >
        <View style={styles.when}>
          <Text maxFontSizeMultiplier={1.3} style={styles.time}>
            {formatClock(entry.clockMs)}
          </Text>
          <Text maxFontSizeMultiplier={1.3} style={styles.detail}>
            {formatMinute(entry, format)}
          </Text>
        </View>
        <View style={styles.what}>
          <Text style={styles.title}>
            {[entryTitle(t, entry, actions), about].filter(Boolean).join(" · ")}
            {mark && "\u00a0"}
            {mark && MARKS[mark]}
          </Text>
          <Text numberOfLines={lines} style={missing ? styles.missing : styles.detail}>
            {[caption, detail, missing].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
  face: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 4,
    paddingLeft: 8,
    borderLeftWidth: 8,
  },
  when: { minWidth: 44, alignSelf: "flex-start" },
  what: { flex: 1 },
  time: { fontFamily: fonts.condensed, fontSize: textSizes.card, color: colors.ink },
  title: { fontSize: textSizes.body, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.caption, color: colors.muted },
  missing: { fontSize: textSizes.caption, fontWeight: "700", color: colors.danger },
});
