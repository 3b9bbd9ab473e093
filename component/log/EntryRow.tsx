import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/component/ui/Icon";
import { OutcomeMark } from "@/component/ui/OutcomeMark";
import { stripeOf } from "@/component/ui/stripeOf";
import { creditName, dotted, entryDetail, entryTitle } from "@/i18n/describe";
import { findRow } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import { isEvent } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { formatMinute } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import type { Squads } from "@/rules/match/squads";
import { missingFrom } from "@/rules/tagging/unfinished";
import { useTables } from "@/state/core/tables";
import { textSizes } from "@/theme/tokens";
import { RowCard } from "./RowCard";
import { StarButton } from "./StarButton";

const MARKS = {
  goal: <Icon name="football" size={textSizes.body} />,
  success: <OutcomeMark outcome="success" size={textSizes.body} />,
  failure: <OutcomeMark outcome="failure" size={textSizes.body} />,
};

function markOf(actions: Tables["actionTypes"], entry: Entry): keyof typeof MARKS | null {
  const action = isEvent(entry) && findRow(actions, entry.actionTypeId);
  if (!action) return null;
  const adjective = findAdjective(action, entry.adjective);
  return (adjective?.goal ?? action.goal) ? "goal" : (adjective?.outcome ?? null);
}

type Props = {
  entry: Entry;
  squads: Squads;
  /** Said before whom the entry is about. */
  caption?: string;
  /** Lets a long title or note take the lines that it needs. Else rows are level, for a list that jumps. */
  whole?: boolean;
  onPress: () => void;
  testID: string;
  /** Buttons on the right, after the star. */
  children?: ReactNode;
};

/** One entry of any kind, as the log, the video and the Player card list it. */
export function EntryRow(props: Props): ReactElement {
  const { entry, squads, caption, children, ...card } = props;
  const { t } = useTranslation();
  const actions = useTables((tables) => tables.actionTypes);
  const stripe = useTables((tables) => stripeOf(tables, entry));
  const format = useTables(selectFormat);
  const mark = markOf(actions, entry);
  // A reception comes as it is read, and is stored as it was tagged.
  const isRead = useTables(
    ({ events }) =>
      isEvent(entry) && findRow(events, entry.id)?.actionTypeId !== entry.actionTypeId,
  );
  const [title, minute] = [entryTitle(t, entry, actions), formatMinute(entry, format)];
  const about = entry.kind === "note" && creditName(squads, null, entry.playerId ?? null);
  const detail = entry.kind === "note" ? entry.text : entryDetail(t, entry, squads);
  const lacks = missingFrom(entry, actions);
  const missing = lacks && t(`tagging.missing.${lacks}`);
  const line = entry.starred && entry.caption;
  return (
    <RowCard
      clockMs={entry.clockMs}
      minute={minute}
      stripe={stripe}
      title={
        <>
          {dotted(title, about)}
          {mark && "\u00a0"}
          {mark && MARKS[mark]}
        </>
      }
      detail={dotted(caption, detail, isRead && t("log.read"), missing, line)}
      unfinished={Boolean(missing)}
      hint={mark ? t(`log.mark.${mark}`) : undefined}
      {...card}
    >
      <StarButton entry={entry} name={`${title}, ${minute}`} />
      {children}
    </RowCard>
  );
}
