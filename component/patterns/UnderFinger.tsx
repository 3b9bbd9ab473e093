import { memo, type ReactElement } from "react";
import { G } from "react-native-svg";
import type { Token, Trace } from "@/rules/patterns/drawing";
import { clampToView, isOffBoard } from "@/rules/patterns/views";
import { useBoard } from "@/state/patterns/board";
import type { BoardFrame } from "./boardFrame";
import { Overlay, Ring, StrokeMark, TokenMark } from "./marks";

type Props = { frame: BoardFrame; tokens: readonly Token[] };
type PiecesProps = Pick<Trace, "color" | "pieces"> & { frame: BoardFrame };

/** The part of a long line that no longer changes, on a sheet of its own so that it is not repainted. */
const Pieces = memo(function Pieces({ frame, color, pieces }: PiecesProps): ReactElement {
  return (
    <Overlay frame={frame}>
      {pieces.map((points, at) => (
        <StrokeMark key={at} frame={frame} tool="line" color={color} points={points} />
      ))}
    </Overlay>
  );
});

/** The stroke or token in hand. Nothing else on the screen renders while the finger moves. */
export function UnderFinger({ frame, tokens }: Props): ReactElement {
  const touch = useBoard((board) => board.touch);
  const labelled = useBoard(({ labelling }) => labelling && tokens[labelling.index]);
  const trace = touch?.kind === "trace" && touch.trace;
  return (
    <>
      {trace && <Pieces frame={frame} color={trace.color} pieces={trace.pieces} />}
      <Overlay frame={frame}>
        {trace && (
          <StrokeMark frame={frame} tool={trace.tool} color={trace.color} points={trace.tail} />
        )}
        {touch?.kind === "hold" && (
          <G opacity={isOffBoard(touch.at, frame.view) ? 0.35 : 1}>
            <TokenMark frame={frame} {...touch.token} {...clampToView(touch.at, frame.view)} />
          </G>
        )}
        {labelled && <Ring frame={frame} at={labelled} />}
      </Overlay>
    </>
  );
}
