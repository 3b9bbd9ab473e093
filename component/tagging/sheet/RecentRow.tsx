import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { asButton } from "@/component/touch/activation";
import { Icon } from "@/component/ui/Icon";
import { dotted, entryDetail, entryTitle } from "@/i18n/describe";
import { periodCode } from "@/i18n/periods";
import { findEntry } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { formatClock, formatMinute, type MatchFormat } from "@/rules/core/time";
import type { Squads } from "@/rules/match/squads";
import { missingFrom } from "@/rules/tagging/unfinished";
import { useTables } from "@/state/core/tables";
import { colors, fonts, swatches, textSizes, TOUCH } from "@/theme/tokens";

export const ROW = TOUCH + 6;
export const STAR = TOUCH;
export const UNDO = 56;
export const GUTTER = 4;

export const PARTS = ["row", "star", "undo"] as const;
export type Part = (typeof PARTS)[number];

const STAR_ICON = <Icon name="star-outline" color={colors.muted} />;
const STARRED_ICON = <Icon name="star" color={swatches.orange} />;
const UNDO_ICON = <Icon name="arrow-undo-outline" color={colors.blue} />;

/** After an undo the gap closes at once, and the list catches up a frame later. */
function Card({ entryId, children }: { entryId: number; children: ReactNode }): ReactElement {
  const exists = useTables((tables) => findEntry(tables, entryId) !== undefined);
  return <View style={exists ? styles.card : styles.gone}>{children}</View>;
}

type Props = Pick<Tables, "actionTypes"> & {
  entry: Entry;
  place: number;
  squads: Squads;
  format: MatchFormat;
  stripe: string;
  act: (id: number, part: Part) => void;
};

/** One of the last five. */
export const RecentRow = memo(function RecentRow(props: Props): ReactElement {
  const { entry, place, squads, format, actionTypes, stripe, act } = props;
  const { t } = useTranslation();
  const { id, starred } = entry;
  const [title, missing] = [entryTitle(t, entry, actionTypes), missingFrom(entry, actionTypes)];
  const starLabel = `${t(starred ? "common.star.remove" : "common.star.add")}: ${title}`;
  return (
    <Card entryId={id}>
      <View
        {...asButton(undefined, () => act(id, "row"))}
        style={styles.face}
        testID={`recent-${place}`}
      >
        <Text allowFontScaling={false} style={[styles.when, { borderColor: stripe }]}>
          {formatClock(entry.clockMs)}
          <Text style={styles.minute}>
            {`\n${periodCode(t, entry.period, format)} ${formatMinute(entry, format)}`}
          </Text>
        </Text>
        <View style={styles.what}>
          <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.title}>
            {title}
          </Text>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={[styles.detail, missing && styles.unfinished]}
          >
            {dotted(entryDetail(t, entry, squads), missing && t(`tagging.missing.${missing}`))}
          </Text>
        </View>
      </View>
      <View
        {...asButton(starLabel, () => act(id, "star"))}
        style={styles.star}
        testID={`star-${place}`}
      >
        {starred ? STARRED_ICON : STAR_ICON}
      </View>
      <View
        {...asButton(t("tagging.undoEntry", { entry: title }), () => act(id, "undo"))}
        style={styles.undo}
        testID={`undo-${place}`}
      >
        {UNDO_ICON}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  gone: { display: "none" },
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
  when: {
    minWidth: 68,
    alignSelf: "stretch",
    paddingTop: 2,
    paddingLeft: 8,
    borderLeftWidth: 8,
    fontFamily: fonts.condensed,
    fontSize: textSizes.card,
    lineHeight: 18,
    color: colors.ink,
  },
  minute: { fontSize: textSizes.caption, color: colors.muted },
  what: { flex: 1 },
  title: { fontSize: textSizes.body, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.caption, color: colors.muted },
  unfinished: { color: colors.danger, fontWeight: "700" },
  star: { width: STAR, alignItems: "center", justifyContent: "center" },
  undo: { width: UNDO, alignItems: "center", justifyContent: "center" },
});
