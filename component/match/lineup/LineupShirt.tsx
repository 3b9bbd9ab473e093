import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { roleName } from "@/i18n/roles";
import type { Member } from "@/rules/match/squads";
import { edgeOn, textOn } from "@/theme/contrast";
import { colors, fonts, textSizes } from "@/theme/tokens";

type Props = { member: Member; kit: string; held: boolean; onPress: () => void };

/** A shirt on the pitch or the bench. The one that is `held` waits for another to swap with. */
export function LineupShirt({ member, kit, held, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { side, number, shirtName, status, role } = member;
  const starts = status === "starter";
  const spoken = [`${number} ${shirtName}`, t(`common.status.${status}`), roleName(t, role)];
  return (
    <Tappable
      role="checkbox"
      aria-checked={held}
      aria-label={spoken.filter(Boolean).join(", ")}
      accessibilityHint={t("match.pitch.hint")}
      onPress={onPress}
      testID={`spot-${side}-${number}`}
      className="active:opacity-60"
      style={[styles.shirt, starts ? styles.onPitch : styles.onBench, held && styles.held]}
    >
      <View
        style={[
          styles.disc,
          { backgroundColor: kit, borderColor: starts ? colors.white : edgeOn(kit) },
        ]}
      >
        <Text allowFontScaling={false} style={[styles.number, { color: textOn(kit) }]}>
          {number}
        </Text>
      </View>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.name, starts && !held && styles.nameOnGrass]}
      >
        {shirtName}
      </Text>
      {held && (
        <View style={styles.mark}>
          <Icon name="swap-horizontal" size={14} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  shirt: { alignItems: "center", paddingVertical: 3, borderRadius: 8 },
  onPitch: { flexGrow: 1, flexBasis: 48, maxWidth: 104, minWidth: 48 },
  onBench: { width: "20%" },
  held: { backgroundColor: colors.amber },
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  number: { fontFamily: fonts.condensed, fontSize: textSizes.card },
  name: {
    maxWidth: "100%",
    fontFamily: fonts.condensed,
    fontSize: textSizes.caption,
    color: colors.ink,
  },
  nameOnGrass: { color: colors.white, backgroundColor: colors.grass, paddingHorizontal: 2 },
  mark: { position: "absolute", top: 1, right: 1 },
});
