import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { asButton } from "@/component/touch/activation";
import { Icon } from "@/component/ui/Icon";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

export const ROW = TOUCH + 6;
export const STAR = TOUCH;
export const UNDO = 56;
export const GUTTER = 4;

/** Plain values, so that a row is drawn again only when it reads differently. */
export type RowText = {
  time: string;
  minute: string;
  title: string;
  detail: string;
  stripe: string;
  unfinished: boolean;
};
export type RowButtons = { starred: boolean; starLabel: string; undoLabel: string };
export type Part = "row" | "star" | "undo";

const Face = memo(function Face({
  time,
  minute,
  title,
  detail,
  stripe,
  unfinished,
}: RowText): ReactElement {
  return (
    <>
      <Text allowFontScaling={false} style={[styles.when, { borderColor: stripe }]}>
        {time}
        <Text style={styles.minute}>{`\n${minute}`}</Text>
      </Text>
      <View style={styles.what}>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.title}>
          {title}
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

const STAR_ICON = <Icon name="star-outline" color={colors.muted} />;
const STARRED_ICON = <Icon name="star" color={colors.blue} />;
const UNDO_ICON = <Icon name="arrow-undo-outline" color={colors.blue} />;

type Props = RowText &
  RowButtons & {
    id: number;
    place: number;
    act: (id: number, part: Part) => void;
  };

/** One of the last five. */
export const RecentRow = memo(function RecentRow({
  id,
  place,
  starred,
  starLabel,
  undoLabel,
  act,
  ...text
}: Props): ReactElement {
  return (
    <View style={styles.card}>
      <View
        {...asButton(undefined, () => act(id, "row"))}
        style={styles.face}
        testID={`recent-${place}`}
      >
        <Face {...text} />
      </View>
      <View
        {...asButton(starLabel, () => act(id, "star"))}
        style={styles.star}
        testID={`star-${place}`}
      >
        {starred ? STARRED_ICON : STAR_ICON}
      </View>
      <View
        {...asButton(undoLabel, () => act(id, "undo"))}
        style={styles.undo}
        testID={`undo-${place}`}
      >
        {UNDO_ICON}
      </View>
    </View>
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
