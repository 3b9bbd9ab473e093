import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Marker } from "@/component/tagging/Marker";
import { Surface } from "@/component/tagging/Surface";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import type { Finger } from "@/component/touch/fingers";
import { kitsOf } from "@/component/ui/kits";
import type { Point } from "@/rules/core/pitch";
import { isGoal } from "@/rules/match/lineup";
import { useTables } from "@/state/core/tables";
import { colors } from "@/theme/tokens";
import { NoStarters } from "./NoStarters";
import { PickerButton } from "./PickerButton";
import { piecesOf, pieceWithBall, touchPiece, type Piece, type Scene } from "./pieces";
import { ShirtFace } from "./ShirtFace";
import { slideFrom } from "./slide";

type Props = Omit<Scene, "players" | "room"> & {
  /** The present answer or, while shirts are being swapped, the starter whose place was touched. */
  chosenId: string | null;
  /** Whether to ring whoever has the ball. */
  rings: boolean;
  layout: SheetLayout;
};

/** The teams, facing each other as the analyst sees them. Each finger picks a shirt and may slide on. */
export const ShirtBoard = memo(function ShirtBoard(props: Props): ReactElement {
  const { squads, lineup, turned, purpose, board, chosenId, rings, layout } = props;
  const { t } = useTranslation();
  const players = useTables((tables) => tables.players);
  const kits = useMemo(() => kitsOf(squads), [squads]);
  const room = layout.standing;
  const pieces = useMemo(
    () => piecesOf({ squads, lineup, players, turned, purpose, board, room }),
    [squads, lineup, players, turned, purpose, board, room],
  );

  function land(piece: Piece, at: Point): Finger | undefined {
    const eventId = touchPiece(piece);
    return eventId === undefined ? undefined : slideFrom(at, eventId, layout);
  }

  function draw(piece: Piece): ReactElement | null {
    const { id, side } = piece;
    const { code } = squads[side].team;
    const button = (label: string, text: string, fill: string): ReactElement => (
      <PickerButton key={id} piece={piece} label={label} text={text} fill={fill} />
    );
    switch (piece.kind) {
      case "shirt": {
        const { member, slot } = piece;
        return (
          <ShirtFace
            key={id}
            member={member}
            code={code}
            kit={kits[side]}
            keeper={slot ? isGoal(slot) : member.position === "GK"}
            booked={lineup.cautioned.has(member.id)}
            chosen={(purpose === "move" ? slot?.starterId : member.id) === chosenId}
            testID={id}
            {...piece.box}
          />
        );
      }
      case "team":
        return button(t("tagging.teamOnly", { team: code }), code, kits[side]);
      case "rest":
        return button(t("tagging.squad", { team: code }), `+${piece.count}`, colors.field);
      case "gap": {
        const fill = piece.slot.starterId === chosenId ? colors.amber : colors.grass;
        return button(t("tagging.emptyPlace"), "", fill);
      }
      case "noStarters":
        return null;
    }
  }

  return (
    <>
      <Surface onLand={land} buttons={pieces} style={styles.board} testID="shirts">
        {pieces.map(draw)}
      </Surface>
      {rings && (
        <Marker
          boxOf={(tables) => pieceWithBall(pieces, tables)?.box}
          ring={colors.amber}
          testID="ball-ring"
        />
      )}
      {pieces.map(
        ({ kind, id, side, box }) =>
          kind === "noStarters" && <NoStarters key={id} team={squads[side].team} box={box} />,
      )}
    </>
  );
});

const styles = StyleSheet.create({ board: { flex: 1 } });
