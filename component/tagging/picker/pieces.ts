import type { Box } from "@/component/ui/box";
import { SIDES, type Player, type Side, type Tables } from "@/rules/core/model";
import type { Lineup, Slot } from "@/rules/match/lineup";
import type { Member, Squads } from "@/rules/match/squads";
import { ballHolder, type Board } from "@/rules/tagging/follow";
import { HALF, halfOf } from "@/rules/tagging/picker";
import { moveShirt, pick, pickShirt, type Purpose } from "@/state/tagging/picker";
import { showTeamTab } from "@/state/tagging/sheet";
import { TOUCH } from "@/theme/tokens";
import { shirtBox, teamPlace } from "./pickerLayout";

/** Something that lies on the board. `id` is also its test id. */
export type Piece = { id: string; box: Box; side: Side } & (
  | { kind: "shirt"; member: Member; slot?: Slot }
  | { kind: "team"; teamId: string }
  /** While shirts are being swapped: the place of a player who was sent off. */
  | { kind: "gap"; slot: Slot }
  /** The shirts of a listed squad that found no room. */
  | { kind: "rest"; count: number }
  /** In place of a team's shirts, when the question needs its starters and it has none. */
  | { kind: "noStarters" }
);

export type Scene = {
  squads: Squads;
  lineup: Lineup;
  players: readonly Player[];
  turned: boolean;
  purpose: Purpose;
  board: Board;
  room: Box;
};

function shirtsOf(scene: Scene, side: Side, area: Box, onLeft: boolean): Piece[] {
  const { squads, lineup, players, purpose } = scene;
  // Only a team in formation has anyone to take off, or places to swap.
  const needsPlaces = purpose === "leaves" || purpose === "move";
  if (needsPlaces && !lineup.slots.some((slot) => slot.side === side))
    return [{ kind: "noStarters", id: `no-starters-${side}`, box: area, side }];
  const mostRows = Math.max(HALF.rows, Math.floor(area.height / TOUCH));
  const half = halfOf(squads[side], lineup, players, mostRows);
  const pieces = half.shirts.flatMap(({ member, ...shirt }): Piece[] => {
    const [{ slot }, box] = [shirt, shirtBox(area, half, shirt, onLeft)];
    if (member)
      return [{ kind: "shirt", id: `player-${side}-${member.number}`, box, side, member, slot }];
    return slot && purpose === "move"
      ? [{ kind: "gap", id: `gap-${side}-${slot.starterId}`, box, side, slot }]
      : [];
  });
  if (half.unshown === 0) return pieces;
  const box = shirtBox(area, half, { col: HALF.cols - 1, row: half.rows - 1 }, onLeft);
  return [...pieces, { kind: "rest", id: `more-${side}`, box, side, count: half.unshown }];
}

export function piecesOf(scene: Scene): Piece[] {
  const { squads, room, board, turned, purpose } = scene;
  const takesTeam = purpose === "player" || purpose === "default";
  return SIDES.flatMap((side): Piece[] => {
    const { onLeft, shirts, button } = teamPlace(room, board, side, turned);
    const pieces = shirts ? shirtsOf(scene, side, shirts, onLeft) : [];
    if (!button || !takesTeam) return pieces;
    const teamId = squads[side].team.id;
    return [...pieces, { kind: "team", id: `team-only-${side}`, box: button, side, teamId }];
  });
}

/** The shirt of whoever has the ball or, if that is not on the board, his team's button. */
export function pieceWithBall(pieces: readonly Piece[], tables: Tables): Piece | undefined {
  const holder = ballHolder(tables);
  return (
    pieces.find((piece) => piece.kind === "shirt" && piece.member.id === holder?.playerId) ??
    pieces.find((piece) => piece.kind === "team" && piece.teamId === holder?.teamId)
  );
}

/** Returns the id of the event that a slide from the piece may place. */
export function touchPiece(piece: Piece): number | undefined {
  if (piece.kind === "shirt") return pickShirt(piece.member);
  if (piece.kind === "team") return pick({ teamId: piece.teamId, playerId: null });
  if (piece.kind === "gap") moveShirt(piece.slot);
  if (piece.kind === "rest") showTeamTab(piece.side);
  return undefined;
}
