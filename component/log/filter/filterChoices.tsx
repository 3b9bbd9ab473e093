import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionChoices, PillGroup } from "@/component/library/ActionChoices";
import { outcomeName, spanName, variantName } from "@/component/log/selectionWords";
import { PlayerChoices } from "@/component/match/PlayerChoices";
import { OUTCOME_LOOK } from "@/component/ui/OutcomeMark";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import { periodName } from "@/i18n/periods";
import { findRow } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Outcome } from "@/rules/core/model";
import { OUTCOMES } from "@/rules/core/rows/library";
import { isShot } from "@/rules/library/kinds";
import type { Span } from "@/rules/log/span";
import { NONE } from "@/rules/log/subject";
import { playedPeriods } from "@/rules/match/played";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { filterByAction, filterByPlayer } from "@/state/log/filters";
import { changeSelection, lastMinutes, useSelection } from "@/state/log/selection";

type Props = { squads: Squads };

export function PlayerFilter({ squads }: Props): ReactElement {
  const { t } = useTranslation();
  const { side, playerId } = useSelection();
  return (
    <PlayerChoices
      squads={squads}
      chosenId={playerId}
      side={side === "none" ? null : side}
      nobody={{ label: t("log.selection.allPlayers"), testID: "filter-player-all" }}
      onPick={(member) => filterByPlayer(member?.id ?? null)}
    />
  );
}

/** Offers the actions that were tagged, hidden ones too. */
export function ActionFilter(): ReactElement {
  const { t } = useTranslation();
  const actionId = useSelection((selection) => selection.actionId);
  const events = useTables((tables) => tables.events);
  const tagged = useMemo(() => new Set(events.map((event) => event.actionTypeId)), [events]);
  return (
    <>
      <Pill
        label={t("log.selection.allActions")}
        selected={actionId === null}
        onPress={() => filterByAction(null)}
        testID="filter-action-all"
      />
      <ActionChoices
        offers={({ id }) => id === actionId || tagged.has(id)}
        chosenId={actionId}
        onPick={({ id }) => filterByAction(id)}
      />
    </>
  );
}

/** Successes or failures of any action, or one adjective of the chosen action. */
export function OutcomeFilter(): ReactElement {
  const { t } = useTranslation();
  const chosen = useSelection();
  const action = useTables((tables) => findRow(tables.actionTypes, chosen.actionId));
  const choice = (label: string, id: string, outcome: Outcome | null, adjective: string | null) => (
    <Pill
      key={adjective ?? id}
      icon={outcome ? OUTCOME_LOOK[outcome].icon : undefined}
      label={label}
      selected={chosen.outcome === outcome && chosen.adjective === adjective}
      onPress={() => changeSelection({ outcome, adjective, rated: false })}
      testID={id}
    />
  );
  return (
    <>
      {choice(t("log.selection.anyOutcome"), "filter-outcome-all", null, null)}
      <PillGroup>
        {OUTCOMES.map((each) =>
          choice(
            outcomeName(t, each, isShot(action?.kind) ? "shots" : chosen.figure),
            `filter-${each}`,
            each,
            null,
          ),
        )}
      </PillGroup>
      {action && action.adjectives.length > 0 && (
        <PillGroup title={t("log.selection.adjectivesOf", { action: nameOf.action(t, action) })}>
          {action.adjectives.map((adjective) => {
            const name = nameOf.adjective(t, adjective);
            return choice(name, `adjective-${name}`, null, adjective.key);
          })}
          {choice(variantName(t, undefined), "filter-no-adjective", null, NONE)}
        </PillGroup>
      )}
    </>
  );
}

export function TimeFilter(): ReactElement {
  const { t } = useTranslation();
  const tables = useTables();
  const span = useSelection((selection) => selection.span);
  const choice = (label: string, id: string | number, selected: boolean, to: () => Span | null) => (
    <Pill
      key={id}
      label={label}
      selected={selected}
      onPress={() => changeSelection({ span: to() })}
      testID={`span-${id}`}
    />
  );
  return (
    <>
      {choice(t("log.selection.wholeMatch"), "match", span === null, () => null)}
      <PillGroup>
        {playedPeriods(tables).map((period) =>
          choice(
            periodName(t, period, selectFormat(tables)),
            period,
            span?.kind === "period" && span.period === period,
            () => ({ kind: "period", period }),
          ),
        )}
        {choice(spanName(t, tables, lastMinutes()), "last", span?.kind === "last", lastMinutes)}
      </PillGroup>
    </>
  );
}
