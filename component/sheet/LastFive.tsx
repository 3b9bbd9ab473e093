import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { asButton } from "@/component/touch/activation";
import { onRelease, type Finger } from "@/component/touch/fingers";
import { Surface } from "@/component/touch/Surface";
import { Icon } from "@/component/ui/Icon";
import { stripeOf } from "@/component/ui/stripeOf";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { periodCode } from "@/i18n/periods";
import { formatClock, formatMinute } from "@/rules/clock/time";
import type { Entry } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { selectFormat } from "@/rules/match/match";
import type { Squads } from "@/rules/match/squads";
import { isEvent, isUnfinished } from "@/rules/tagging/entries";
import { deleteEntry } from "@/state/entries";
import { reopenEvent } from "@/state/questions";
import { useTables } from "@/state/tables";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

const ROW = TOUCH + 6;
const UNDO = 56;
const GUTTER = 4;

type RowProps = { entry: Entry; squads: Squads };

const Face = memo(function Face({ entry, squads }: RowProps): ReactElement {
  const { t } = useTranslation();
  const actions = useTables((tables) => tables.actionTypes);
  const format = useTables(selectFormat);
  const backgroundColor = useTables((tables) => stripeOf(tables, entry));
  const unfinished = isUnfinished(entry, actions);
  const lacking =
    isEvent(entry) && entry.teamId === null ? "tagging.addPlayer" : "tagging.addOutcome";
  const detail = [entryDetail(t, entry, squads), unfinished && t(lacking)]
    .filter(Boolean)
    .join(" · ");
  return (
    <>
      <View style={[styles.stripe, { backgroundColor }]} />
      <Text allowFontScaling={false} style={styles.when}>
        {formatClock(entry.clockMs)}
        <Text
          style={styles.minute}
        >{`\n${periodCode(t, entry.period, format)} ${formatMinute(entry, format)}`}</Text>
      </Text>
      <View style={styles.what}>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.title}>
          {entryTitle(t, entry, actions)}
        </Text>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={[styles.detail, unfinished && styles.unfinished]}
        >
          {detail}
        </Text>
      </View>
    </>
  );
});

type RecentProps = RowProps & {
  place: number;
  held: "row" | "undo" | false;
  open: (entry: Entry) => void;
};

const Recent = memo(function Recent({
  entry,
  squads,
  place,
  held,
  open,
}: RecentProps): ReactElement {
  const { t } = useTranslation();
  const title = useTables((tables) => entryTitle(t, entry, tables.actionTypes));
  return (
    <View style={styles.card}>
      <View
        {...asButton(undefined, () => open(entry))}
        style={[styles.face, held === "row" && styles.held]}
        testID={`recent-${place}`}
      >
        <Face entry={entry} squads={squads} />
      </View>
      <View
        {...asButton(t("tagging.undoEntry", { entry: title }), () => deleteEntry(entry))}
        style={[styles.undo, held === "undo" && styles.held]}
        testID={`undo-${place}`}
      >
        <Icon name="arrow-undo-outline" color={colors.blue} />
      </View>
    </View>
  );
});

type Props = { entries: readonly Entry[]; squads: Squads; width: number };

/** A row reopens its entry, and its arrow undoes it. Both wait for the finger to lift. */
export const LastFive = memo(function LastFive({ entries, squads, width }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ id: number; part: "row" | "undo" }>();
  const open = useCallback(
    (entry: Entry) =>
      isEvent(entry)
        ? reopenEvent(entry)
        : navigation.navigate("EntryEditor", { entryId: entry.id }),
    [navigation],
  );
  const partAt = ({ x }: Point): "row" | "undo" => (x > width - GUTTER - UNDO ? "undo" : "row");
  const placeAt = ({ y }: Point): number => Math.floor(y / ROW);

  function land(at: Point): Finger | undefined {
    const [entry, part] = [entries[placeAt(at)], partAt(at)];
    if (!entry) return undefined;
    setHeld({ id: entry.id, part });
    return onRelease(
      at,
      () => (part === "undo" ? deleteEntry(entry) : open(entry)),
      () => setHeld(undefined),
    );
  }

  return (
    <ScrollView>
      {entries.length === 0 && (
        <Text className="p-6 text-center text-body text-muted">{t("tagging.nothingYet")}</Text>
      )}
      <Surface
        scrolls
        onLand={land}
        buttonAt={(at) => `${partAt(at)} ${placeAt(at)}`}
        testID="last-five"
      >
        {entries.map((entry, at) => (
          <Recent
            key={entry.id}
            entry={entry}
            squads={squads}
            place={at + 1}
            held={held?.id === entry.id && held.part}
            open={open}
          />
        ))}
      </Surface>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  card: {
    height: ROW - GUTTER,
    flexDirection: "row",
    overflow: "hidden",
    marginHorizontal: GUTTER,
    marginVertical: GUTTER / 2,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  face: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8 },
  held: { backgroundColor: colors.line },
  stripe: { width: 8, alignSelf: "stretch" },
  when: {
    minWidth: 52,
    fontFamily: fonts.condensed,
    fontSize: textSizes.card,
    lineHeight: 20,
    color: colors.ink,
  },
  minute: { fontSize: textSizes.caption, lineHeight: 16, color: colors.muted },
  what: { flex: 1 },
  title: { fontSize: textSizes.body, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.caption, color: colors.muted },
  unfinished: { color: colors.danger, fontWeight: "700" },
  undo: { width: UNDO, alignItems: "center", justifyContent: "center" },
});
