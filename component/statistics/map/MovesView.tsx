import type { TFunction } from "i18next";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PitchLines, type PitchFrame } from "@/component/pitch/PitchLines";
import { MoreNote, Note } from "@/component/statistics/CoverageNotes";
import { ListAndWatch } from "@/component/statistics/ListAndWatch";
import { PageList } from "@/component/statistics/PageList";
import { selectionKey } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { dotted } from "@/i18n/describe";
import { SIDES } from "@/rules/core/model";
import type { Selection } from "@/rules/log/selection";
import { movesOf, pathOf, type Move, type MovePath } from "@/rules/statistics/moves";
import type { Question } from "@/rules/statistics/support";
import { useStatisticsView } from "@/state/statistics/statistics";
import { MapLayout } from "./MapLayout";
import { MovePitch } from "./MovePitch";
import { MoveRow } from "./MoveRow";
import { OriginPills } from "./OriginPills";

/** The pitch stays in view, so it leaves more room than a map does. */
const MOST_OF_HEIGHT = 0.36;

function captionOf(t: TFunction, { squads }: Review, { owner }: Move, path: MovePath): string {
  const { steps, shown, touches } = path;
  const unplaced = shown - steps.length;
  return dotted(
    shown < touches
      ? t("statistics.pitchView.lastTouches", { shown, touches })
      : t("statistics.pitchView.touches", { count: touches }),
    unplaced > 0 && t("statistics.pitchView.unplaced", { unplaced }),
    owner !== "none" && t("statistics.pitchView.attacks", { team: squads[owner].team.code }),
  );
}

type ListProps = Omit<Props, "menus"> & { moves: Move[]; chosen: Move | undefined };

function MoveList({ review, question, selection, moves, chosen }: ListProps): ReactElement {
  const { t } = useTranslation();
  const shotId = useStatisticsView((view) => view.shotId);
  const [asked] = useState(() => moves.findIndex(({ shot }) => shot.id === shotId));
  return (
    <PageList
      data={moves}
      keyExtractor={({ shot }) => String(shot.id)}
      firstRows={4}
      row={(item) => <MoveRow review={review} move={item} chosen={item === chosen} />}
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
  const shotId = useStatisticsView((view) => view.shotId);
  const moves = movesOf(tables, selection);
  const move =
    moves.find(({ shot }) => shot.id === shotId) ??
    moves.find(({ result }) => result === "goal") ??
    moves[0];
  const path = move && pathOf(tables, move);
  const pitch = (frame: PitchFrame): ReactElement => (
    <View testID="move-map">
      {path ? <MovePitch {...{ move, path, frame, kits }} /> : <PitchLines {...frame} />}
    </View>
  );
  return (
    <View className="mx-4 mt-1.5 flex-1">
      <MapLayout mostOfHeight={MOST_OF_HEIGHT} pitch={pitch} menus={menus}>
        {path && <Note testID="map-caption" text={captionOf(t, review, move, path)} />}
        <MoveList key={selectionKey(selection)} {...props} moves={moves} chosen={move} />
      </MapLayout>
    </View>
  );
}
