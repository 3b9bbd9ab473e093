import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionChoices, PillGroup } from "@/component/library/ActionChoices";
import { outcomeName, spanName, variantName } from "@/component/log/selectionWords";
import { PlayerChoices } from "@/component/match/PlayerChoices";
import { OUTCOME_LOOK } from "@/component/ui/OutcomeMark";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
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
type SpanProps = { chosen: Span | null; onChoose: (span: Span | null) => void };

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
  const figure = isShot(action?.kind) ? "shots" : chosen.figure;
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
        {OUTCOMES.map((each) => choice(outcomeName(t, each, figure), `filter-${each}`, each, null))}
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

const idOf = (span: Span | null): string | number =>
  span?.kind === "period" ? span.period : (span?.kind ?? "match");

/** The whole match, each period and the last minutes. */
export function SpanPills({ chosen, onChoose }: SpanProps): ReactElement {
  const { t } = useTranslation();
  const tables = useTables();
  const periods = playedPeriods(tables).map((period): Span => ({ kind: "period", period }));
  return (
    <PillGroup>
      {[null, ...periods, lastMinutes()].map((span) => (
        <Pill
          key={idOf(span)}
          label={spanName(t, tables, span)}
          selected={idOf(span) === idOf(chosen)}
          onPress={() => onChoose(span?.kind === "last" ? lastMinutes() : span)}
          testID={`span-${idOf(span)}`}
        />
      ))}
    </PillGroup>
  );
}

export function TimeFilter(): ReactElement {
  const chosen = useSelection(({ span }) => span);
  return <SpanPills chosen={chosen} onChoose={(span) => changeSelection({ span })} />;
}
