import type { Refusal } from "@/rules/core/refusal";
import { changePlayerCard, type Card } from "@/rules/match/playerCard";
import { perform, submit } from "@/state/core/tables";

export function savePlayerCard(playerId: string, card: Card): Promise<Refusal | null> {
  return submit((tables) => changePlayerCard(tables, playerId, card));
}

export function keepPlayerCard(playerId: string, card: Card): boolean {
  return perform((tables) => changePlayerCard(tables, playerId, card)) !== null;
}
