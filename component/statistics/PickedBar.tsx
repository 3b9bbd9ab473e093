import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useIsShort } from "@/component/frame/useIsShort";
import { outcomeName, selectionName } from "@/component/log/selectionWords";
import { Button } from "@/component/ui/Button";
import { IconButton } from "@/component/ui/IconButton";
import { Pill } from "@/component/ui/Pill";
import { dotted, entryDetail, entryTitle } from "@/i18n/describe";
import { selectFormat } from "@/rules/core/currentMatch";
import { SIDES, type Entry, type Tables } from "@/rules/core/model";
import { OUTCOMES } from "@/rules/core/rows/library";
import { formatMinute } from "@/rules/core/time";
import { select, type Selection } from "@/rules/log/selection";
import { spanBefore } from "@/rules/log/span";
import { ownerOf } from "@/rules/match/owner";
import { selectPlay } from "@/rules/tagging/play";
import { isMappable, showMove, showOnMap } from "@/state/statistics/statistics";
import { ListAndWatch } from "./ListAndWatch";
import { selectionKey, usePicking } from "./picking";
import type { Review } from "./review";

type Props = { review: Review; offersMap?: boolean };
type Split = { id: string; name: string; parts: Partial<Selection> };

/** A rate is two numbers and so is a bin of the timeline: each can be had alone. */
function splitsOf(t: TFunction, { squads }: Review, picked: Partial<Selection>): Split[] {
  if (picked.rated) {
    return OUTCOMES.map((outcome) => ({
      id: outcome,
      name: outcomeName(t, outcome, picked.figure),
      parts: { rated: false, outcome },
    }));
  }
  if (picked.side ?? picked.playerId ?? picked.ids) return [];
  return SIDES.map((side) => ({ id: side, name: squads[side].team.code, parts: { side } }));
}

/** A number that is compared with the minutes before leads to their events too. */
function earlierSplit(t: TFunction, tables: Tables, picked: Partial<Selection>): Split[] {
  const span = spanBefore(tables, picked.span);
  return span ? [{ id: "before", name: t("statistics.before"), parts: { span } }] : [];
}

/** One chosen entry is named as the log names it. */
function entryName(t: TFunction, { tables, squads }: Review, entry: Entry): string {
  const minute = formatMinute(entry, selectFormat(tables));
  return dotted(minute, entryTitle(t, entry, tables.actionTypes), entryDetail(t, entry, squads));
}

function Bar({ review, offersMap, tapped }: Props & { tapped: Partial<Selection> }): ReactElement {
  const { tables, squads, span, now } = review;
  const { t } = useTranslation();
  // The number on the page moves on with the clock, and so must its events.
  const picked =
    tapped.span && "now" in tapped.span ? { ...tapped, span: { ...tapped.span, now } } : tapped;
  const { pick } = usePicking();
  const [splitId, setSplitId] = useState<string | null>(null);
  const short = useIsShort();
  const splits = [...splitsOf(t, review, picked), ...earlierSplit(t, tables, picked)];
  const selection = { ...picked, ...splits.find(({ id }) => id === splitId)?.parts };
  const named = { ...selection, rated: false };
  const [only] = selection.ids?.length === 1 ? select(tables, selection) : [];
  const lengthOf = (parts: Partial<Selection>): number => select(tables, parts).length;

  /** The score names the goals of the whole match, whatever the span. */
  function openMove(shot: Entry): void {
    showMove(shot.id, ownerOf(shot, squads), lengthOf({ ids: [shot.id], span }) > 0 ? span : null);
  }

  return (
    <View testID="picked" className="gap-2 border-t-2 border-blue bg-field px-4 pb-2">
      <View className="-mb-2 -mr-3 flex-row items-center gap-2">
        <Text testID="picked-count" className="font-condensed text-title text-ink">
          {lengthOf(selection)}
        </Text>
        <Text
          testID="picked-name"
          aria-live="polite"
          numberOfLines={4}
          className="flex-1 py-1 text-caption font-medium text-ink"
        >
          {only ? entryName(t, review, only) : selectionName(t, tables, named)}
        </Text>
        <IconButton
          icon="close"
          label={t("common.close")}
          onPress={() => pick(null)}
          testID="picked-close"
        />
      </View>
      <View className={short ? "flex-row gap-2" : "gap-2"}>
        {splits.length > 0 && (
          <View className="grow flex-row gap-2">
            {splits.map(({ id, name, parts }) => (
              <Pill
                key={id}
                label={`${name} ${lengthOf({ ...picked, ...parts })}`}
                selected={id === splitId}
                onPress={() => setSplitId(id === splitId ? null : id)}
                fitted
                testID={`picked-${id}`}
              />
            ))}
          </View>
        )}
        <View className="grow">
          <ListAndWatch selection={selection}>
            {offersMap && isMappable(selection) && (
              <Button
                compact
                tone="outline"
                label={t("statistics.showMap")}
                onPress={() => showOnMap(selection)}
                testID="map-these"
              />
            )}
            {offersMap && only && selectPlay(tables).shots.has(only.id) && (
              <Button
                compact
                tone="outline"
                label={t("statistics.showMove")}
                onPress={() => openMove(only)}
                testID="show-move"
              />
            )}
          </ListAndWatch>
        </View>
      </View>
    </View>
  );
}

/** Names the picked number's events, and leads to them. */
export function PickedBar(props: Props): ReactElement | null {
  const { picked } = usePicking();
  return picked && <Bar key={selectionKey(picked)} {...props} tapped={picked} />;
}
