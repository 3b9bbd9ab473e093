import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { asButton } from "@/component/touch/activation";
import { fitLabel } from "@/component/ui/fitLabel";
import { textOn } from "@/theme/contrast";
import { colors, fonts } from "@/theme/tokens";
import { touchPiece, type Piece } from "./pieces";

const LARGEST_TEXT = 48;

type Props = { piece: Piece; label: string; text: string; fill: string };

/** A piece of the board that is no shirt, such as a team's button. */
export const PickerButton = memo(function PickerButton(props: Props): ReactElement {
  const { piece, label, text, fill } = props;
  const { id, box } = piece;
  const fontSize = fitLabel(text, box.width * 0.66, box.height * 0.6, LARGEST_TEXT);
  return (
    <View {...asButton(label, () => touchPiece(piece))} style={[PIECE.place, box]} testID={id}>
      <View style={[PIECE.face, styles.edge, { backgroundColor: fill }]}>
        <Text allowFontScaling={false} style={[PIECE.text, { color: textOn(fill), fontSize }]}>
          {text}
        </Text>
      </View>
    </View>
  );
});

/** A piece's place takes the touch, and its face leaves a gap to the next. */
export const PIECE = StyleSheet.create({
  place: { position: "absolute", padding: 2 },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 1,
  },
  text: { maxWidth: "100%", fontFamily: fonts.condensed },
});

const styles = StyleSheet.create({ edge: { borderWidth: 2, borderColor: colors.white } });
