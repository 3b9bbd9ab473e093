import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import { Icon } from "@/component/ui/Icon";
import { roleName } from "@/i18n/roles";
import type { Player } from "@/rules/core/model";
import { shapeOfSheet } from "@/rules/match/pasting";
import { matchSquad, type Found } from "@/rules/teams/sheet/matching";
import type { Sheet, SheetLine, SheetPlayer } from "@/rules/teams/sheet/sheet";
import { colors, textSizes } from "@/theme/tokens";

/** More than any squad has. Text that is no team sheet may run to thousands of lines. */
const MOST_LEFT_OUT = 40;

function summaryOf(t: TFunction, sheet: Sheet): string {
  const { players, lines } = sheet;
  const starters = players.filter(({ status }) => status === "starter").length;
  const leftOut = lines.length - players.length;
  return [
    t("teams.playerCount", { count: players.length }),
    starters > 0 && t("teams.sheet.starters", { count: starters }),
    shapeOfSheet(sheet),
    leftOut > 0 && t("teams.sheet.leftOut", { count: leftOut }),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** What the analyst should check on a line that is kept. */
function warningOf(t: TFunction, player: SheetPlayer, { was, renames }: Found): string | null {
  if (was && renames) return t("teams.sheet.replaces", { name: was.name });
  if (was && was.number !== player.number) return t("teams.sheet.was", { number: was.number });
  return player.unclearPost ? t("teams.sheet.unclearPost") : null;
}

type KeptProps = { player: SheetPlayer; found: Found; color: string; updating: boolean };

function KeptLine({ player, found, color, updating }: KeptProps): ReactElement {
  const { t } = useTranslation();
  const { number, role, position = found.was?.position, status } = player;
  const warning = warningOf(t, player, found);
  const details = [
    status && t(`common.status.${status}`),
    role ? roleName(t, role) : position && t(`common.position.${position}`),
    updating && !found.was && t("teams.sheet.new"),
  ].filter(Boolean);
  return (
    <View accessible style={styles.line} testID={`sheet-player-${number}`}>
      <Badge text={number} color={color} />
      <View style={styles.words}>
        <Text style={styles.name}>{found.name}</Text>
        {details.length > 0 && <Text style={styles.detail}>{details.join(" · ")}</Text>}
        {warning && <Text style={styles.warning}>{warning}</Text>}
      </View>
    </View>
  );
}

function LeftOutLine({ text, fault, wearer }: SheetLine & { player?: undefined }): ReactElement {
  const { t } = useTranslation();
  const harmless = fault === "notPlayer";
  return (
    <View accessible style={[styles.line, !harmless && styles.faulty]} testID="sheet-fault">
      <View style={styles.mark}>
        <Icon
          name={harmless ? "remove-circle-outline" : "warning"}
          color={harmless ? colors.muted : colors.danger}
        />
      </View>
      <View style={styles.words}>
        <Text numberOfLines={2} style={harmless ? styles.detail : styles.name}>
          {text}
        </Text>
        <Text style={harmless ? styles.detail : styles.warning}>
          {t(`teams.sheet.fault.${fault}`, { name: wearer })}
        </Text>
      </View>
    </View>
  );
}

type Props = { sheet: Sheet; squad: readonly Player[]; color: string };

/** Each line as it was read. What is left out comes first, so that it is seen above the keyboard. */
export const SheetPreview = memo(function SheetPreview(props: Props): ReactElement {
  const { t } = useTranslation();
  const { sheet, squad, color } = props;
  const { found, displaced } = matchSquad(squad, sheet.players);
  const leftOut = sheet.lines.filter((line) => line.player === undefined).slice(0, MOST_LEFT_OUT);
  const unplaced = [...found].some(([{ position }, { was }]) => !position && !was);
  return (
    <View className="gap-1" testID="sheet-preview">
      <Text aria-live="polite" className="text-body font-semibold text-ink" testID="sheet-summary">
        {summaryOf(t, sheet)}
      </Text>
      {leftOut.map((line, at) => (
        <LeftOutLine key={at} {...line} />
      ))}
      {displaced.map(({ player: { id, name }, number }) => (
        <Text key={id} style={styles.warning}>
          {t("teams.sheet.displaced", { name, number })}
        </Text>
      ))}
      {[...found].map(([player, match]) => (
        <KeptLine
          key={player.number}
          player={player}
          found={match}
          color={color}
          updating={squad.length > 0}
        />
      ))}
      {unplaced && <Text style={styles.detail}>{t("teams.sheet.noPositions")}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 10, padding: 4, borderRadius: 8 },
  faulty: { backgroundColor: colors.blush },
  mark: { width: 36, alignItems: "center" },
  words: { flex: 1 },
  name: { fontSize: textSizes.body, fontWeight: "600", color: colors.ink },
  detail: { fontSize: textSizes.caption, color: colors.muted },
  warning: { fontSize: textSizes.caption, fontWeight: "500", color: colors.danger },
});
