import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { IconButton } from "@/component/ui/IconButton";
import type { Match } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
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
      <Tappable
        role="button"
        accessibilityHint={t("tagging.clockTitle")}
        onPress={() => toggleMenu("clock")}
        className="active:opacity-60"
      >
        <ClockFace format={match} halted={running ? null : halted} />
      </Tappable>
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
