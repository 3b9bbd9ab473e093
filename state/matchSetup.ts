import { format } from "date-fns/format";
import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import type { Side } from "@/rules/core/model";
import { createMatch, suggestFixture } from "@/rules/match/fixture";
import { saveFormations, type Formations } from "@/rules/match/formation";
import { benchRest, cycleStatus, involving } from "@/rules/match/lineupEdits";
import { changeMatch, selectMatch, type Fixture } from "@/rules/match/match";
import { changePlayerCard, type Card } from "@/rules/match/playerCard";
import { confirmReplacingMatch } from "./match";
import { perform, submit, useTables } from "./tables";
import { showRefusal, showToast, useToast } from "./toast";

/** Resolves to whether the change is on disk. If it is not, a toast says why. */
async function saved(rule: Rule): Promise<boolean> {
  const refusal = await submit(rule);
  if (refusal) showRefusal(refusal);
  return refusal === null;
}

/** What Match setup opens with: the current match to edit, or a suggestion for the next. */
export function initialFixture(editing: boolean): Fixture {
  const tables = useTables.getState();
  const current = editing ? selectMatch(tables) : undefined;
  return current ?? suggestFixture(tables, format(Date.now(), "yyyy-MM-dd"));
}

export async function saveNewMatch(fixture: Fixture): Promise<boolean> {
  const creation = newCreation();
  return (
    (await confirmReplacingMatch()) && saved((tables) => createMatch(tables, fixture, creation))
  );
}

export function saveMatchDetails({
  date,
  competition,
  periodLengthMin,
}: Fixture): Promise<boolean> {
  return saved((tables) => changeMatch(tables, { date, competition, periodLengthMin }));
}

/** A player's first substitution fixes his kickoff status, so the refusal offers to open it. */
export function stepStatus(playerId: string, openEntry: (entryId: number) => void): void {
  if (perform((tables) => cycleStatus(tables, playerId))) return;
  const [first] = involving(useTables.getState().substitutions, playerId);
  const { toast } = useToast.getState();
  if (!first || !toast) return;
  showToast({ ...toast, action: { label: i18n.t("common.edit"), run: () => openEntry(first.id) } });
}

export function sendRestToBench(side: Side): void {
  perform((tables) => benchRest(tables, side));
}

export async function keepFormations(formations: Formations): Promise<boolean> {
  if (!(await saved((tables) => saveFormations(tables, formations)))) return false;
  const count = Object.values(formations).filter(({ keep }) => keep).length;
  showToast({ text: i18n.t("setup.formation.saved", { count }) });
  return true;
}

export function savePlayerCard(playerId: string, card: Card): Promise<boolean> {
  return saved((tables) => changePlayerCard(tables, playerId, card));
}
