import { haptics } from "@/device/haptics";
import { randomId } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Side, Tables } from "@/rules/core/model";
import type { Refusal } from "@/rules/core/refusal";
import type { Credit } from "@/rules/core/settings";
import { lineupAt, type Slot } from "@/rules/match/lineup";
import { swapPlaces } from "@/rules/match/places";
import { findMember, selectSquads, type Member } from "@/rules/match/squads";
import { isFollowing } from "@/rules/tagging/follow";
import { addShirt } from "@/rules/tagging/picker";
import { shownMoment } from "@/state/clock/clock";
import { perform, submit, useTables } from "@/state/core/tables";
import { setDefault } from "./entries";
import { follow } from "./follow";
import { answerEntering, answerFirstPlayer } from "./quickEntries";
import { closeSheet, currentStep, isOpen, openStep, useSheet, type Step } from "./sheet";
import { answerCredit } from "./tagging";

/** What a touch on a shirt means. */
export type Purpose = "player" | "follow" | "default" | "leaves" | "enters" | "booked" | "move";

/** `null` while the shirts take no touch. Where they are `alwaysShown`, they take more. */
export function purposeOf(step: Step, following: boolean, alwaysShown: boolean): Purpose | null {
  switch (step.kind) {
    case "player":
    case "default":
    case "leaves":
    case "enters":
    case "booked":
    case "move":
      return step.kind;
    case "rest":
      return following ? "follow" : null;
    case "adjective":
    case "location":
      if (!alwaysShown) return null;
      return isOpen(step, "player") ? "player" : following ? "follow" : null;
    default:
      return null;
  }
}

function currentPurpose(tables: Tables): Purpose | null {
  return purposeOf(currentStep(), isFollowing(tables), true);
}

export function chooseDefault(credit: Credit | null): void {
  setDefault(credit);
  closeSheet();
}

/** A touch on a player or a team, whichever question the picker is showing. */
export function pick(credit: Credit): void {
  const purpose = currentPurpose(useTables.getState());
  if (purpose === "player") answerCredit(credit);
  else if (purpose === "follow") follow(credit);
  else if (purpose === "default") chooseDefault(credit);
  else if (credit.playerId === null) return;
  else if (purpose === "enters") answerEntering(credit.teamId, credit.playerId);
  else if (purpose === "leaves" || purpose === "booked") answerFirstPlayer(credit.playerId);
}

/** A touch on a shirt of the picker. */
export function pickShirt({ id, teamId }: Member): void {
  if (currentStep().kind !== "move") return pick({ teamId, playerId: id });
  const slot = lineupAt(useTables.getState(), shownMoment()).slots.find(
    ({ member }) => member?.id === id,
  );
  if (slot) moveShirt(slot);
}

/** Adds a shirt number that the squad lacked, and picks him. */
export async function addAndPick(side: Side, number: number): Promise<Refusal | null> {
  const { step } = useSheet.getState();
  const name = i18n.t("teams.unnamedPlayer", { number });
  const shirt = { id: randomId(), number, name, side, comesOn: step.kind === "enters" };
  const refusal = await submit((tables) => addShirt(tables, shirt));
  const teamId = selectSquads(useTables.getState())?.[side].team.id;
  if (!refusal && teamId && currentStep() === step) pick({ teamId, playerId: shirt.id });
  return refusal;
}

/** Starts or stops swapping shirts. The question that was open comes back afterwards. */
export function toggleMoving(): void {
  const step = currentStep();
  openStep(step.kind === "move" ? step.resume : { kind: "move", resume: step });
}

/** The first touch takes a shirt, and one on a teammate's place swaps the two. */
export function moveShirt({ starterId, side }: Slot): void {
  const [step, squads] = [currentStep(), selectSquads(useTables.getState())];
  if (step.kind !== "move" || !squads) return;
  const { from, resume } = step;
  haptics.answered();
  if (from === undefined || findMember(squads, from)?.side !== side)
    return openStep({ ...step, from: starterId });
  if (from !== starterId) perform((tables) => swapPlaces(tables, from, starterId));
  openStep(from === starterId ? { kind: "move", resume } : resume);
}
