import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { formatClock } from "@/rules/clock/time";
import { findRow } from "@/rules/core/change";
import type { Entry, Tables } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { isEvent, isUnfinished } from "@/rules/tagging/entries";
import { useTables } from "@/state/tables";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

function stripeOf({ actionTypes, categories }: Tables, entry: Entry): string {
  if (entry.kind === "booking") return entry.card === "yellow" ? colors.amber : colors.danger;
  const action = isEvent(entry) ? findRow(actionTypes, entry.actionTypeId) : undefined;
  return findRow(categories, action?.categoryId ?? null)?.color ?? colors.muted;
}

type FaceProps = { entry: Entry; squads: Squads; caption?: string; onPress: () => void };

const EntryFace = memo(function EntryFace(props: FaceProps): ReactElement {
  const { entry, squads, caption, onPress } = props;
  const { t } = useTranslation();
  const actions = useTables((tables) => tables.actionTypes);
  const stripe = useTables((tables) => stripeOf(tables, entry));
  const unfinished = isUnfinished(entry);
  return (
    <Tappable role="button" onPress={onPress} className="grow flex-row gap-2 active:opacity-60">
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      <View style={styles.when}>
        <Text maxFontSizeMultiplier={1.3} style={styles.time}>
          {formatClock(entry.clockMs)}
        </Text>
        {caption ? <Text style={styles.detail}>{caption}</Text> : null}
      </View>
      <View style={styles.what}>
        <Text numberOfLines={1} style={styles.title}>
          {entryTitle(t, entry, actions)}
        </Text>
        <Text numberOfLines={1} style={[styles.detail, unfinished && styles.unfinished]}>
          {unfinished ? t("tagging.addPlayer") : entryDetail(t, entry, squads)}
        </Text>
      </View>
    </Tappable>
  );
});

/** `caption` goes under the time, and `children` is the button on the right. */
type Props = FaceProps & { testID: string; children?: ReactNode };

/** One entry of any kind, as the last five and the log show it. */
export function EntryRow({ testID, children, ...face }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.face} testID={testID}>
        <EntryFace {...face} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TOUCH + 2,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
  face: { flex: 1 },
  stripe: { width: 8 },
  when: { minWidth: 42, justifyContent: "center" },
  what: { flex: 1, justifyContent: "center" },
  time: { fontFamily: fonts.condensed, fontSize: textSizes.card, color: colors.ink },
  title: { fontSize: textSizes.body, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.caption, color: colors.muted },
  unfinished: { color: colors.danger, fontWeight: "700" },
});
