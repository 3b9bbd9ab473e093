import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { asButton } from "@/component/touch/activation";
import type { Box } from "@/component/ui/box";
import { fitLabel } from "@/component/ui/fitLabel";
import type { Member } from "@/rules/match/squads";
import { pickShirt } from "@/state/tagging/picker";
import { textOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";
import { PIECE } from "./PickerButton";

/** It keeps a green shirt apart from the grass. */
const EDGE = `${colors.white}80`;

type Props = Box & {
  member: Member;
  code: string;
  kit: string;
  keeper: boolean;
  booked: boolean;
  /** The present answer, or the shirt that is being moved. */
  chosen: boolean;
  testID: string;
};

/** One shirt of the picker. A keeper's is his team's the other way round. */
export const ShirtFace = memo(function ShirtFace(props: Props): ReactElement {
  const { member, code, kit, keeper, booked, chosen, testID, ...box } = props;
  const { t } = useTranslation();
  const { side, number, shirtName } = member;
  const [backgroundColor, color] = keeper ? [colors.field, colors.ink] : [kit, textOn(kit)];
  const size = Math.min(34, box.height * 0.46);
  const largest = Math.min(16, Math.round(box.height / 4));
  const fontSize = fitLabel(shirtName, box.width - (keeper ? 11 : 7), 18, largest);
  const label = [`${code} ${number} ${shirtName}`, booked && t("common.card.yellow")]
    .filter(Boolean)
    .join(", ");
  return (
    <View
      {...asButton(label, () => pickShirt(member), chosen || undefined)}
      style={[PIECE.place, box]}
      testID={testID}
    >
      <View
        style={[
          PIECE.face,
          { backgroundColor, borderColor: keeper ? kit : EDGE },
          keeper && styles.keeper,
          chosen && styles.chosen,
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[PIECE.text, { color, fontSize: size, lineHeight: size }]}
        >
          {number}
        </Text>
        <Text allowFontScaling={false} numberOfLines={1} style={[PIECE.text, { color, fontSize }]}>
          {shirtName}
        </Text>
        {booked && <View style={styles.card} testID={`booked-${side}-${number}`} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keeper: { borderWidth: 3 },
  chosen: { borderWidth: 4, borderColor: colors.amber },
  card: {
    position: "absolute",
    top: 2,
    right: 2,
    width: 9,
    height: 13,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.ink,
    backgroundColor: colors.amber,
  },
});
