import { memo, type ReactElement } from "react";
import { G } from "react-native-svg";
import { clampToPitch } from "@/rules/core/pitch";
import { isOffBoard, type Trace } from "@/rules/patterns/drawing";
import { useBoard } from "@/state/board";
import type { BoardFrame } from "./boardFrame";
import { Overlay, StrokeMark, TokenMark } from "./marks";

type PiecesProps = Pick<Trace, "color" | "pieces"> & { frame: BoardFrame };

/** The part of a long line that no longer changes, on a sheet of its own so that it is not repainted. */
const Pieces = memo(function Pieces({ frame, color, pieces }: PiecesProps): ReactElement {
  return (
    <Overlay frame={frame}>
      {pieces.map((points, at) => (
        <StrokeMark key={at} tool="line" color={color} points={points} />
      ))}
    </Overlay>
  );
});

/** The stroke or token in hand. Nothing else on the screen renders while the finger moves. */
export function UnderFinger({ frame }: { frame: BoardFrame }): ReactElement {
  const trace = useBoard((board) => board.trace);
  const held = useBoard((board) => board.held);
  return (
    <>
      {trace && <Pieces frame={frame} color={trace.color} pieces={trace.pieces} />}
      <Overlay frame={frame}>
        {trace && <StrokeMark tool={trace.tool} color={trace.color} points={trace.tail} />}
        {held && (
          <G opacity={isOffBoard(held.at) ? 0.35 : 1}>
            <TokenMark {...held.token} {...clampToPitch(held.at)} />
          </G>
        )}
      </Overlay>
    </>
  );
}
