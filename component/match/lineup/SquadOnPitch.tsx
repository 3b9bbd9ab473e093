import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { fitPitch, PitchLines } from "@/component/pitch/PitchLines";
import { useSize } from "@/component/ui/useSize";
import { findRow } from "@/rules/core/change";
import { withStatus } from "@/rules/match/lineupEdits";
import { standingLines } from "@/rules/match/shaping";
import type { Member, Squad } from "@/rules/match/squads";
import { exchangeShirts } from "@/state/match/matchSetup";
import { LineupShirt } from "./LineupShirt";

const MARGIN = 10;

/** The pitch stood on end, so that its goal is at the bottom. The far end is cut off. */
function OwnEnd({ width }: { width: number }): ReactElement {
  const frame = fitPitch({ width: Infinity, height: width }, MARGIN);
  const overhang = (frame.width - frame.height) / 2;
  return (
    <View style={[styles.onEnd, { left: -overhang, bottom: overhang }]}>
      <PitchLines {...frame} />
    </View>
  );
}

/** A team attacking up the screen, over its bench. Two taps swap two shirts. */
export function SquadOnPitch({ squad, kit }: { squad: Squad; kit: string }): ReactElement {
  const { t } = useTranslation();
  const [size, onLayout] = useSize();
  const [heldId, setHeldId] = useState<string | null>(null);
  const held = findRow(squad.members, heldId);
  const lines = standingLines(withStatus(squad, "starter")).reverse();

  function touch(member: Member): void {
    if (heldId === member.id) return setHeldId(null);
    if (!held || (held.status === member.status && held.status !== "starter")) {
      return setHeldId(member.id);
    }
    exchangeShirts(held, member);
    setHeldId(null);
  }

  const shirts = (members: Member[]): ReactElement[] =>
    members.map((member) => (
      <LineupShirt
        key={member.id}
        member={member}
        kit={kit}
        held={member.id === heldId}
        onPress={() => touch(member)}
      />
    ));

  return (
    <View className="gap-2">
      <View
        onLayout={onLayout}
        className="min-h-[330px] justify-between overflow-hidden rounded-lg bg-grass px-1 py-2.5"
        testID="lineup-pitch"
      >
        {size && <OwnEnd width={size.width} />}
        {lines.map((line, at) => (
          <View key={at} className="flex-row flex-wrap justify-center">
            {shirts(line)}
          </View>
        ))}
      </View>
      <Text aria-live="polite" numberOfLines={2} className="text-caption text-muted">
        {held
          ? t("match.pitch.swapWith", { name: held.shirtName })
          : t(lines.length > 0 ? "match.pitch.hint" : "match.pitch.empty")}
      </Text>
      {(["reserve", "out"] as const).map((status) => {
        const members = withStatus(squad, status);
        return members.length === 0 ? null : (
          <View key={status} className="gap-1">
            <Text role="heading" className="text-body font-medium text-ink">
              {t(`match.pitch.${status}`)}
            </Text>
            <View className="flex-row flex-wrap">{shirts(members)}</View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  onEnd: { position: "absolute", opacity: 0.45, transform: [{ rotate: "90deg" }] },
});
