import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { fitPitch, PitchLines } from "@/component/pitch/PitchLines";
import type { Kits } from "@/component/ui/kits";
import { Pill } from "@/component/ui/Pill";
import { SIDES, type Side } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import type { Squads } from "@/rules/match/squads";
import { OWNERS, unlocatedShots, type Statistics } from "@/rules/stats/statistics";
import type { Owner } from "@/rules/stats/timeline";
import { edgeOn, textOn } from "@/theme/contrast";
import { GOAL_MARK, SHOT_MARK } from "./shotMarks";

type Props = { squads: Squads; statistics: Statistics; kits: Kits; width: number };

const MARGIN = 12;
const KEY = 22;

function Key({ mark, color, text }: { mark: string; color: string; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Svg width={KEY} height={KEY} aria-hidden>
        <Path d={`M${KEY / 2} ${KEY / 2}${mark}`} fill={color} stroke={edgeOn(color)} />
      </Svg>
      <Text className="text-caption text-ink">{text}</Text>
    </View>
  );
}

/** Shots where they were taken. Each kind of mark is one path, however many shots there are. */
export function ShotMap({ squads, statistics, kits, width }: Props): ReactElement {
  const { t } = useTranslation();
  const [only, setOnly] = useState<Side | null>(null);
  const frame = fitPitch({ width, height: Infinity }, MARGIN);
  const shown = only
    ? [only]
    : OWNERS.filter((owner) => owner !== "none" || statistics.none.shots.total > 0);
  const unlocated = shown.reduce((sum, owner) => sum + unlocatedShots(statistics[owner].shots), 0);

  function marks(owner: Owner, kind: "shots" | "goals", points: Point[]): ReactElement {
    const mark = kind === "goals" ? GOAL_MARK : SHOT_MARK[owner];
    const place = ({ x, y }: Point): string =>
      `M${Math.round(MARGIN + x * frame.width)} ${Math.round(MARGIN + y * frame.height)}${mark}`;
    return (
      <Path
        key={owner}
        testID={`${kind}-${owner}`}
        d={points.map(place).join("")}
        fill={kits[owner]}
        stroke={textOn(kits[owner])}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {[null, ...SIDES].map((side) => (
          <Pill
            key={side ?? "both"}
            label={side ? squads[side].team.code : t("statistics.bothTeams")}
            selected={side === only}
            onPress={() => setOnly(side)}
            testID={`shots-of-${side ?? "both"}`}
          />
        ))}
      </View>
      <View testID="shot-map" accessible role="img" aria-label={t("statistics.section.shots")}>
        <PitchLines {...frame} />
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Svg width={width} height={frame.height + 2 * MARGIN}>
            {shown.map((owner) => marks(owner, "shots", statistics[owner].shots.otherMarks))}
            {shown.map((owner) => marks(owner, "goals", statistics[owner].shots.goalMarks))}
          </Svg>
        </View>
      </View>
      {shown.map((owner) => {
        const { total, goals } = statistics[owner].shots;
        return (
          <View
            key={owner}
            accessible
            testID={`shot-key-${owner}`}
            className="flex-row flex-wrap items-center gap-x-3"
          >
            <Text className="min-w-9 text-caption font-semibold text-ink">
              {owner === "none" ? t("statistics.noTeam") : squads[owner].team.code}
            </Text>
            <Key
              mark={SHOT_MARK[owner]}
              color={kits[owner]}
              text={t("statistics.shots", { count: total })}
            />
            <Key
              mark={GOAL_MARK}
              color={kits[owner]}
              text={t("statistics.goals", { count: goals })}
            />
          </View>
        );
      })}
      {unlocated > 0 && (
        <Text testID="shots-unlocated" className="text-caption font-semibold text-ink">
          {t("statistics.unlocated", { count: unlocated })}
        </Text>
      )}
      <Text className="text-caption text-muted">
        {t("statistics.directions", { home: squads.home.team.code, away: squads.away.team.code })}
      </Text>
    </View>
  );
}
