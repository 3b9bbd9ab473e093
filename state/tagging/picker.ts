import { haptics } from "@/device/haptics";
import { randomId } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Side } from "@/rules/core/model";
import type { Refusal } from "@/rules/core/refusal";
import type { Credit } from "@/rules/core/settings";
import { lineupAt, type Slot } from "@/rules/match/lineup";
import { swapPlaces } from "@/rules/match/lineupEdits";
import { findMember, selectSquads, type Member } from "@/rules/match/squads";
import { isFollowing } from "@/rules/tagging/follow";
import { addShirt } from "@/rules/tagging/picker";
import { shownMoment } from "@/state/clock/clock";
import { perform, submit, useTables } from "@/state/core/tables";
import { setDefault } from "./entries";
import { follow } from "./follow";
import { answerEntering, answerFirstPlayer } from "./quickEntries";
import {
  closeSheet,
  currentStep,
  givesWayAt,
  isEventStep,
  isOpen,
  isPassing,
  openStep,
  useSheet,
  type Step,
} from "./sheet";
import { answerCredit } from "./tagging";

const ON_SHIRTS = ["player", "default", "leaves", "enters", "booked", "move"] as const;

/** What a touch on a shirt means. */
export type Purpose = (typeof ON_SHIRTS)[number] | "follow";

export function asksOnShirts(kind: Step["kind"]): kind is (typeof ON_SHIRTS)[number] {
  return ON_SHIRTS.some((each) => each === kind);
}

/** `null` while the shirts take no touch. Where they are `alwaysShown`, they take more. */
export function purposeOf(step: Step, following: boolean, alwaysShown: boolean): Purpose | null {
  if (asksOnShirts(step.kind)) return step.kind;
  const inView = step.kind === "rest" || (alwaysShown ? isEventStep(step) : isPassing(step));
  if (!inView) return null;
  return isOpen(step, "player") ? "player" : following ? "follow" : null;
}

export function chooseDefault(credit: Credit | null): void {
  setDefault(credit);
  closeSheet();
}

/**
 * A touch on a player or a team, whichever question the picker is showing. Returns the id of the
 * event that a slide from there may place.
 */
export function pick(credit: Credit): number | undefined {
  // The strip's own timer may be late, as after a spell in the background.
  if (Date.now() >= (givesWayAt(useSheet.getState()) ?? Infinity)) closeSheet();
  const step = currentStep();
  const purpose = purposeOf(step, isFollowing(useTables.getState()), true);
  if (purpose === "follow") return follow(credit);
  if (purpose === "player") answerCredit(credit);
  else if (purpose === "default") chooseDefault(credit);
  else if (credit.playerId === null) return undefined;
  else if (purpose === "enters") answerEntering(credit.teamId, credit.playerId);
  else if (purpose === "leaves" || purpose === "booked") answerFirstPlayer(credit.playerId);
  return purpose === "player" && isOpen(step, "location") ? step.id : undefined;
}

/** As `pick`, for a shirt, which may also be one of two that are being swapped. */
export function pickShirt({ id, teamId }: Member): number | undefined {
  if (currentStep().kind !== "move") return pick({ teamId, playerId: id });
  const slot = lineupAt(useTables.getState(), shownMoment()).slots.find(
    ({ member }) => member?.id === id,
  );
  if (slot) moveShirt(slot);
  return undefined;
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
  const resume: Step = step.kind === "follow" ? { kind: "rest" } : step;
  openStep(step.kind === "move" ? step.resume : { kind: "move", resume });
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
