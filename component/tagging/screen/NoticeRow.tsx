import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ClockPrompt, useClockPrompt } from "@/component/clock/ClockPrompt";
import { ToastBar } from "@/component/frame/ToastBar";
import type { Box } from "@/component/ui/box";
import { Chip } from "@/component/ui/Chip";
import type { Tables } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { isFollowing } from "@/rules/tagging/follow";
import { selectUnfinished } from "@/rules/tagging/unfinished";
import { useTables } from "@/state/core/tables";
import { useToast } from "@/state/core/toast";
import { useAsksPlan } from "@/state/tagging/plan";
import { catchUp } from "@/state/tagging/questions";
import { isEventStep, isHalfStep, toggleMenu, type Sheet, type Step } from "@/state/tagging/sheet";
import { useSettled } from "@/state/tagging/watch";
import { colors } from "@/theme/tokens";
import { Hint } from "./Hint";

const CHIP_WIDTH = 96;

/** The entry that is being entered now is not yet unfinished, unless the walk led to it. */
function beingEntered(step: Step): number | null {
  return (isEventStep(step) || isHalfStep(step)) && !step.walking ? step.id : null;
}

function countUnfinished(tables: Tables, { step }: Sheet): number {
  const entered = beingEntered(step);
  return selectUnfinished(tables).filter(({ id }) => id !== entered).length;
}

/** While the shirts cover the last five, which would ask it. */
function PlanChip(): ReactElement {
  const { t } = useTranslation();
  const text = t("tagging.planTitle");
  return <Chip text={text} spoken={text} onTouch={() => toggleMenu("plan")} testID="ask-plan" />;
}

type Props = {
  box: Box;
  squads: Squads;
  /** It lies over the video, so it shows no hints. */
  overlies?: boolean;
};

/**
 * A toast, or else the clock's prompt, or else a hint; and beside it the count of what is
 * unfinished. A touch's own answer is drawn first, and these a moment later.
 */
export const NoticeRow = memo(function NoticeRow({ box, squads, overlies }: Props): ReactElement {
  const focused = useIsFocused();
  const toast = useSettled(() => focused && useToast.getState().toast);
  const count = useSettled(countUnfinished);
  const { t } = useTranslation();
  const prompting = useClockPrompt();
  const [asksPlan, following] = [useAsksPlan(), useTables(isFollowing)];
  const width = box.width - (count > 0 ? CHIP_WIDTH : 0);
  const toFinish = t("tagging.toFinish", { number: count });
  return (
    <View style={[styles.row, box]}>
      <View style={styles.message}>
        {toast ? (
          <ToastBar toast={toast} width={width} />
        ) : prompting ? (
          <ClockPrompt />
        ) : (
          !overlies && (asksPlan && following ? <PlanChip /> : <Hint squads={squads} />)
        )}
      </View>
      {count > 0 && (
        <View style={styles.chip}>
          <Chip
            text={toFinish}
            spoken={toFinish}
            icon="chevron-forward"
            fill={colors.amber}
            onTouch={catchUp}
            testID="finish-queue"
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 4,
    pointerEvents: "box-none",
  },
  message: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
  chip: { width: CHIP_WIDTH },
});
