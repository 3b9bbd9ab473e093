import type { TFunction } from "i18next";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PitchLines } from "@/component/pitch/PitchLines";
import { MoreNote } from "@/component/statistics/CoverageNotes";
import { ListAndWatch } from "@/component/statistics/ListAndWatch";
import { selectionKey } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { useLater } from "@/component/touch/useLater";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { List } from "@/component/ui/List";
import { SIDES } from "@/rules/core/model";
import type { Selection } from "@/rules/log/selection";
import { movesOf, pathOf, type Move, type MovePath } from "@/rules/statistics/moves";
import type { Question } from "@/rules/statistics/support";
import { useStatisticsView } from "@/state/statistics/statistics";
import { MovePitch } from "./MovePitch";
import { MoveRow } from "./MoveRow";
import { OriginPills } from "./OriginPills";
import { MapNote } from "./pitchParts";
import { useMapFrame } from "./useMapFrame";

/** The pitch stays in view, so it leaves more room than a map does. */
const MOST_OF_HEIGHT = 0.36;
/** The list opens with the few rows that fit under the pitch, and draws more just after. */
const FIRST_DRAW = { initialDrawBatchSize: 4 };
const DRAW_DISTANCE = 250;

function captionOf(t: TFunction, { squads }: Review, { owner }: Move, path: MovePath): string {
  const { steps, shown, touches } = path;
  const unplaced = shown - steps.length;
  return [
    shown < touches
      ? t("statistics.pitchView.lastTouches", { shown, touches })
      : t("statistics.pitchView.touches", { count: touches }),
    unplaced > 0 && t("statistics.pitchView.unplaced", { unplaced }),
    owner !== "none" && t("statistics.pitchView.attacks", { team: squads[owner].team.code }),
  ]
    .filter(Boolean)
    .join(" · ");
}

type ListProps = Omit<Props, "menus"> & { moves: Move[]; chosen: Move | undefined };

function MoveList({ review, question, selection, moves, chosen }: ListProps): ReactElement {
  const { t } = useTranslation();
  const shotId = useStatisticsView((view) => view.shotId);
  const [asked] = useState(() => moves.findIndex(({ shot }) => shot.id === shotId));
  return (
    <List
      data={moves}
      keyExtractor={({ shot }) => String(shot.id)}
      renderItem={({ item }) => <MoveRow review={review} move={item} chosen={item === chosen} />}
      overrideProps={FIRST_DRAW}
      drawDistance={useLater(DRAW_DISTANCE, 0)}
      initialScrollIndex={asked > 0 ? asked : undefined}
      ListHeaderComponent={<OriginPills tables={review.tables} question={question} />}
      ListEmptyComponent={<EmptyNote text={t("statistics.pitchView.noShots")} />}
      ListFooterComponent={
        moves.length > 0 ? (
          <View className="gap-2 pb-4">
            <ListAndWatch selection={selection} />
            <MoreNote review={review} sides={question.side ? [question.side] : SIDES} />
          </View>
        ) : null
      }
      testID="move-list"
    />
  );
}

type Props = {
  review: Review;
  question: Question;
  selection: Partial<Selection>;
  menus: ReactNode;
};

/** The selected shots, and on the pitch the move of one: the one chosen, or else the first goal. */
export function MovesView({ menus, ...props }: Props): ReactElement {
  const { review, selection } = props;
  const { tables, kits } = review;
  const { t } = useTranslation();
  const { frame, beside, onLayout } = useMapFrame(MOST_OF_HEIGHT);
  const shotId = useStatisticsView((view) => view.shotId);
  const moves = useMemo(() => movesOf(tables, selection), [tables, selection]);
  const move =
    moves.find(({ shot }) => shot.id === shotId) ??
    moves.find(({ result }) => result === "goal") ??
    moves[0];
  const path = move && pathOf(tables, move);
  const caption = (
    <MapNote testID="map-caption" text={path ? captionOf(t, review, move, path) : ""} />
  );
  return (
    <View
      className={`mx-4 mt-1.5 flex-1 ${beside ? "flex-row gap-4" : "gap-1.5"}`}
      onLayout={onLayout}
    >
      {!beside && menus}
      <View testID="move-map" className={beside ? undefined : "-mx-4 self-center"}>
        {path ? (
          <MovePitch move={move} path={path} frame={frame} kits={kits} />
        ) : (
          <PitchLines {...frame} />
        )}
      </View>
      <View className="min-w-0 flex-1 gap-1.5">
        {beside && menus}
        {caption}
        <MoveList key={selectionKey(selection)} {...props} moves={moves} chosen={move} />
      </View>
    </View>
  );
}
