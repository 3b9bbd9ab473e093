import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/component/ui/Chip";
import { periodCode, periodName } from "@/i18n/periods";
import { periodToStart } from "@/rules/clock/clock";
import type { Match } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { toggleClock } from "@/state/clock/clock";
import { colors } from "@/theme/tokens";
import { ClockBar } from "./ClockBar";
import { useTicking } from "./useTicking";

/** The match clock. At a break, its main button names the period that it will start. */
export function LiveClockBar({ match, squads }: { match: Match; squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const running = match.runningSince !== null;
  const halted = t(match.status === "finished" ? "clock.finished" : "clock.stopped");
  const next = periodToStart(match);
  const label = next
    ? t("clock.startPeriod", { period: periodName(t, next, match) })
    : t(running ? "clock.pause" : "clock.start");
  useTicking(match.runningSince);
  return (
    <ClockBar settable squads={squads} halted={running ? null : halted}>
      <Chip
        lead={running ? "pause" : "play"}
        text={next && periodCode(t, next, match)}
        spoken={label}
        icon={null}
        fill={running ? colors.primary : colors.amber}
        width={56}
        onTouch={toggleClock}
        testID="clock-toggle"
      />
    </ClockBar>
  );
}
