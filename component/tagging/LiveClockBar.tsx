import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { IconButton } from "@/component/ui/IconButton";
import type { Match } from "@/rules/model";
import type { Squads } from "@/rules/squads";
import { toggleClock } from "@/state/clock";
import { toggleMenu } from "@/state/sheet";
import { colors } from "@/theme/tokens";
import { ClockFace } from "./ClockFace";
import { PeriodChip } from "./PeriodChip";
import { ScoreLine } from "./ScoreLine";
import { useTicking } from "./useTicking";

export function LiveClockBar({ match, squads }: { match: Match; squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const running = match.runningSince !== null;
  const halted = t(match.status === "finished" ? "tagging.finished" : "tagging.stopped");
  useTicking(match.runningSince);
  return (
    <View className="h-11 flex-row items-center gap-1.5">
      <PeriodChip period={match.currentPeriod} />
      <Pressable
        role="button"
        accessibilityHint={t("tagging.clockTitle")}
        onPress={() => toggleMenu("clock")}
        className="active:opacity-60"
      >
        <ClockFace periodLengthMin={match.periodLengthMin} halted={running ? null : halted} />
      </Pressable>
      <ScoreLine squads={squads} />
      <IconButton
        icon={running ? "pause" : "play"}
        color={running ? colors.white : colors.night}
        label={t(running ? "tagging.pause" : "tagging.start")}
        onPress={toggleClock}
        className={`min-w-14 rounded-full ${running ? "bg-primary" : "bg-amber"}`}
        testID="clock-toggle"
      />
    </View>
  );
}
