import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, useWindowDimensions, View } from "react-native";
import { SpanPills } from "@/component/log/filter/filterChoices";
import { spanName } from "@/component/log/selectionWords";
import { Tappable } from "@/component/touch/Tappable";
import { ChoiceSheet } from "@/component/ui/ChoiceSheet";
import { Icon } from "@/component/ui/Icon";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Entry, Tables } from "@/rules/core/model";
import { formatMinute } from "@/rules/core/time";
import { choiceOf, turnOf, turnsOf, type SpanChoice } from "@/rules/statistics/spans";
import { showInStatistics, useStatisticsView } from "@/state/statistics/statistics";
import { colors } from "@/theme/tokens";
import type { Review } from "./review";

/** The menu's name takes two lines before it cuts the band's title, which is longest in Spanish. */
const [TITLE_ROOM, NARROWEST] = [254, 100];

/** Such as `Substitution · FRA 15 Nzonzi for 13 Kanté`. */
export function turnText(t: TFunction, { tables, squads }: Review, turn: Entry): string {
  const isShot = turn.kind === "event" && turn.adjective !== null;
  const title = isShot ? t("statistics.goal") : entryTitle(t, turn, tables.actionTypes);
  return `${title} · ${entryDetail(t, turn, squads)}`;
}

export function spanTitle(t: TFunction, tables: Tables, span: Review["span"]): string {
  if (span?.kind !== "after") return spanName(t, tables, span);
  return t("statistics.afterMinute", { minute: formatMinute(span.at, selectFormat(tables)) });
}

function Choices({ review, onClose }: { review: Review; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { tables, span } = review;
  const chosenId = useStatisticsView((view) => turnOf(tables, view.span)?.id);
  const turns = turnsOf(tables);

  function choose(choice: SpanChoice): void {
    onClose();
    showInStatistics({ span: choice });
  }

  return (
    <ChoiceSheet title={t("statistics.span")} onClose={onClose}>
      <SpanPills chosen={span} onChoose={(to) => choose(choiceOf(tables, to))} />
      {turns.length > 0 && (
        <View>
          <Text role="heading" className="pb-1 text-body font-semibold text-ink">
            {t("statistics.beforeAndAfter")}
          </Text>
          {turns.map((turn, at) => (
            <Tappable
              key={turn.id}
              role="radio"
              aria-checked={turn.id === chosenId}
              onPress={() => choose({ after: turn.id })}
              testID={`span-turn-${at + 1}`}
              className="min-h-11 flex-row items-center gap-3 border-t border-line py-1 active:opacity-60"
            >
              <Text className="min-w-9 font-condensed text-card text-ink">
                {formatMinute(turn, selectFormat(tables))}
              </Text>
              <Text className="flex-1 text-caption text-ink">{turnText(t, review, turn)}</Text>
              {turn.id === chosenId && <Icon name="checkmark" color={colors.blue} />}
            </Tappable>
          ))}
        </View>
      )}
    </ChoiceSheet>
  );
}

/** The one menu that sets the span of every page. It stands on the black band. */
export function SpanMenu({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const maxWidth = Math.max(NARROWEST, useWindowDimensions().width - TITLE_ROOM);
  const name = spanTitle(t, review.tables, review.span);
  const color = review.span ? colors.band : colors.sky;
  return (
    <>
      <Tappable
        role="button"
        aria-expanded={open}
        aria-label={`${t("statistics.span")}: ${name}`}
        onPress={() => setOpen(true)}
        testID="span"
        style={{ maxWidth }}
        className={`min-h-11 flex-row items-center gap-0.5 rounded-[22px] border-2 border-sky pl-2.5 pr-1.5 active:opacity-60 ${review.span ? "bg-sky" : ""}`}
      >
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
          className={`shrink text-center text-caption font-semibold ${review.span ? "text-band" : "text-sky"}`}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={16} color={color} />
      </Tappable>
      {open && <Choices review={review} onClose={() => setOpen(false)} />}
    </>
  );
}
