import { format } from "date-fns/format";
import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Side } from "@/rules/core/model";
import type { Refusal } from "@/rules/core/refusal";
import { changeFixture, createMatch, suggestFixture } from "@/rules/match/fixture";
import { minutesChangedBy } from "@/rules/match/format";
import { saveFormations, type Formations } from "@/rules/match/formation";
import {
  benchRest,
  cycleStatus,
  hasBegun,
  involving,
  matchPlayerOf,
  NEXT_STATUS,
} from "@/rules/match/lineupEdits";
import type { Fixture } from "@/rules/match/match";
import { chooseShape, swapShirts } from "@/rules/match/shaping";
import type { Member } from "@/rules/match/squads";
import { submitConfirmed, withCredit } from "@/state/core/consequences";
import { perform, submit, useTables } from "@/state/core/tables";
import { showToast, useToast } from "@/state/core/toast";
import { performWithUndo, submitWithUndo } from "@/state/core/undo";
import { replacingQuestion } from "./match";

/** What Match setup opens with: the current match to edit, or a suggestion for the next. */
export function initialFixture(editing: boolean): Fixture {
  const tables = useTables.getState();
  const current = editing ? selectMatch(tables) : undefined;
  return current ?? suggestFixture(tables, format(Date.now(), "yyyy-MM-dd"));
}

export function saveNewMatch(fixture: Fixture): Promise<Refusal | "declined" | null> {
  const creation = newCreation();
  return submitConfirmed((tables) => createMatch(tables, fixture, creation), replacingQuestion());
}

/** Another format may show entries at other minutes: then the toast counts them and offers Undo. */
export function saveMatchDetails(fixture: Fixture): Promise<Refusal | null> {
  return submitWithUndo(
    (tables) => changeFixture(tables, fixture),
    (before) => {
      const count = minutesChangedBy(before, fixture);
      return count > 0 && i18n.t("match.minutesChanged", { count });
    },
  );
}

/** Once the match has begun this rewrites its kickoff, so then a toast says how, and offers Undo. */
function editLineup(rule: Rule, text: string): boolean {
  const begun = hasBegun(useTables.getState());
  return (begun ? performWithUndo(rule, withCredit(text)) : perform(rule)) !== null;
}

/** A player's first substitution fixes his kickoff status, so the refusal offers to open it. */
export function stepStatus(member: Member, openEntry: (entryId: number) => void): void {
  const { id: playerId, shirtName: name } = member;
  const next = NEXT_STATUS[matchPlayerOf(useTables.getState(), playerId).status];
  const text = i18n.t(`match.lineup.atKickoff.${next}`, { name });
  if (editLineup((tables) => cycleStatus(tables, playerId), text)) return;
  const [first] = involving(useTables.getState().substitutions, playerId);
  const { toast } = useToast.getState();
  if (!first || !toast) return;
  showToast({ ...toast, action: { label: i18n.t("common.edit"), run: () => openEntry(first.id) } });
}

export function sendRestToBench(side: Side): void {
  perform((tables) => benchRest(tables, side));
}

/** Returns whether the side now stands in that shape. */
export function lineUpAs(side: Side, shape: string): boolean {
  const text = i18n.t("match.pitch.chosen", { shape });
  return performWithUndo((tables) => chooseShape(tables, side, shape), withCredit(text)) !== null;
}

export function exchangeShirts(one: Member, other: Member): void {
  const text = i18n.t("match.pitch.swapped", { one: one.shirtName, other: other.shirtName });
  editLineup((tables) => swapShirts(tables, one.side, one.id, other.id), text);
}

export async function keepFormations(formations: Formations): Promise<Refusal | null> {
  const refusal = await submit((tables) => saveFormations(tables, formations));
  const count = Object.values(formations).filter(({ keep }) => keep).length;
  if (!refusal) showToast({ text: i18n.t("match.formation.saved", { count }) });
  return refusal;
}
