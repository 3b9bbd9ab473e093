import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Surface } from "@/component/tagging/Surface";
import { asButton } from "@/component/touch/activation";
import { onRelease } from "@/component/touch/fingers";
import type { Box, Size } from "@/component/ui/box";
import { fitLabel, LINE_HEIGHT } from "@/component/ui/fitLabel";
import { OUTCOME_LOOK, OutcomeMark } from "@/component/ui/OutcomeMark";
import { ScrollView } from "@/component/ui/ScrollView";
import { nameOf } from "@/i18n/names";
import type { ActionType, Adjective } from "@/rules/core/model";
import { offeredAdjectives } from "@/rules/library/library";
import { answerAdjective } from "@/state/tagging/tagging";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

const GAP = 4;
const MARK = 22;
const FILLS = { success: colors.mint, failure: colors.blush };

/** A `small` one, in the strip, has room for its name alone. */
type TileProps = Box & { adjective: Adjective; chosen: boolean; small: boolean };

const Tile = memo(function Tile({ adjective, chosen, small, ...box }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { key, outcome } = adjective;
  const name = nameOf.adjective(t, adjective);
  const look = outcome && {
    borderColor: OUTCOME_LOOK[outcome].onLight,
    backgroundColor: FILLS[outcome],
  };
  const fontSize = small
    ? fitLabel(name, box.width - 6, box.height - 12, textSizes.body)
    : fitLabel(name, box.width - 4 * GAP - MARK - 12, box.height - 4 * GAP, 30);
  return (
    <View
      {...asButton(name, () => answerAdjective(key), chosen)}
      style={[styles.tile, small && styles.smallTile, box]}
      testID={`adjective-${name}`}
    >
      <View style={[styles.face, small && styles.smallFace, look, chosen && styles.chosen]}>
        {outcome && !small && <OutcomeMark outcome={outcome} size={MARK} />}
        <Text
          allowFontScaling={false}
          style={[styles.name, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
        >
          {name}
        </Text>
      </View>
    </View>
  );
});

/** `inRow` they lie side by side, in the strip. */
type Props = Size & { action: ActionType; chosen: string | null; inRow: boolean };

/** An action's adjectives, which share the room that they are given. */
export const AdjectiveTiles = memo(function AdjectiveTiles(props: Props): ReactElement {
  const { action, chosen, inRow, ...room } = props;
  const adjectives = offeredAdjectives(action);
  const cols = inRow ? adjectives.length : adjectives.length > 8 ? 3 : 2;
  const rows = Math.ceil(adjectives.length / cols);
  const margin = inRow ? 0 : GAP;
  const width = Math.max(TOUCH, (room.width - 2 * margin) / cols);
  const height = Math.max(TOUCH, (room.height - margin) / rows);
  const tiles = adjectives.map((adjective, at) => ({
    id: adjective.key,
    adjective,
    box: { left: margin + (at % cols) * width, top: Math.floor(at / cols) * height, width, height },
  }));
  // Too many to fit make a list that scrolls, and so must wait for the finger to lift.
  const scrolls = inRow ? cols * TOUCH > room.width : rows * TOUCH > room.height;
  const surface = (
    <Surface
      buttons={tiles}
      onLand={({ id }, at) =>
        scrolls ? onRelease(at, () => answerAdjective(id)) : answerAdjective(id)
      }
      scrolls={scrolls && (inRow ? "across" : true)}
      style={{ width: cols * width + 2 * margin, height: rows * height }}
      testID="adjectives"
    >
      {tiles.map(({ adjective, box }, at) => (
        <Tile
          key={at}
          adjective={adjective}
          chosen={adjective.key === chosen}
          small={inRow}
          {...box}
        />
      ))}
    </Surface>
  );
  return scrolls ? <ScrollView horizontal={inRow}>{surface}</ScrollView> : surface;
});

const styles = StyleSheet.create({
  tile: { position: "absolute", padding: GAP },
  face: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.muted,
    backgroundColor: colors.white,
  },
  smallTile: { paddingHorizontal: 1 },
  smallFace: { borderRadius: 8, borderWidth: 1.5 },
  chosen: { borderWidth: 6, borderColor: colors.ink },
  name: { flexShrink: 1, fontFamily: fonts.condensed, color: colors.ink, textAlign: "center" },
});
