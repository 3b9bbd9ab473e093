import type { TFunction } from "i18next";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Badge } from "@/component/ui/Badge";
import { Icon } from "@/component/ui/Icon";
import { Pill } from "@/component/ui/Pill";
import { dotted } from "@/i18n/describe";
import { roleName } from "@/i18n/roles";
import { findRow } from "@/rules/core/change";
import type { Player } from "@/rules/core/model";
import type { Plan } from "@/rules/match/sheetPlan";
import { isUnnamed } from "@/rules/teams/names";
import { isUsable, renames, type Row } from "@/rules/teams/sheet/rows";
import { colors, textSizes, TOUCH } from "@/theme/tokens";

/** More than two lines of any screen hold. */
const LONGEST_SHOWN = 200;

type Props = {
  row: Row;
  plan: Plan;
  squad: readonly Player[];
  color: string;
  onTick: (ticked: boolean) => void;
  onAsk: () => void;
};

function detailsOf(t: TFunction, { row, plan, squad }: Props, player: Player): string {
  const picked = findRow((plan.inMatch ?? plan.saved)?.after ?? [], player.id);
  const role = picked?.role ?? "";
  return dotted(
    picked && t(`common.status.${picked.status}`),
    role ? roleName(t, role) : t(`common.position.${player.position}`),
    squad.length > 0 && !row.was && t("teams.sheet.new"),
  );
}

/** What the analyst should check on a line that is taken. */
function warningsOf(t: TFunction, { row, plan, squad }: Props, { number }: Player): string[] {
  const { was, line } = row;
  const wearer = squad.find((player) => player.number === number);
  const displaced = findRow(plan.displaced, wearer?.id ?? null);
  return [
    was && !isUnnamed(was) && renames(row) && t("teams.sheet.replaces", { name: was.name }),
    was && was.number !== number && t("teams.sheet.was", { number: was.number }),
    wearer &&
      displaced &&
      t("teams.sheet.displaced", { name: wearer.name, number: displaced.number }),
    line.post && !line.post.position && t("teams.sheet.unclearPost"),
  ].flatMap((warning) => warning || []);
}

/** A line of the preview. A tap takes it or leaves it out, and its button says who it is. */
export function SheetRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const { row, plan, squad, color, onTick, onAsk } = props;
  const { line, ticked, doubt, first } = row;
  const player = plan.players.get(row);
  const usable = isUsable(row);
  const isGrave = !ticked && doubt !== undefined && doubt !== "notPlayer" && doubt !== "remark";
  const box = ticked ? "checkbox" : usable ? "square-outline" : "remove-circle-outline";
  const view = useRef<View>(null);
  const [minHeight, setMinHeight] = useState(0);

  // A line that is left out says less, and must not pull the next one up under the thumb.
  function tick(): void {
    setMinHeight(view.current?.getBoundingClientRect().height ?? 0);
    onTick(!ticked);
  }

  return (
    <View style={[styles.row, isGrave && styles.grave, { minHeight }]} ref={view}>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        disabled={!usable}
        onPress={tick}
        className="active:opacity-60"
        style={styles.line}
        testID={player ? `sheet-player-${player.number}` : "sheet-fault"}
      >
        <Icon name={box} size={28} color={usable ? colors.primary : colors.muted} />
        {player ? (
          <>
            <Badge text={player.number} color={color} />
            <View style={styles.words}>
              <Text style={styles.name}>{player.name}</Text>
              <Text style={styles.detail}>{detailsOf(t, props, player)}</Text>
              {warningsOf(t, props, player).map((warning) => (
                <Text key={warning} style={styles.warning}>
                  {warning}
                </Text>
              ))}
            </View>
          </>
        ) : (
          <View style={styles.words}>
            <Text numberOfLines={2} style={styles.text}>
              {line.text.slice(0, LONGEST_SHOWN)}
            </Text>
            <Text style={isGrave ? styles.warning : styles.detail}>
              {t(`teams.sheet.fault.${doubt ?? "unticked"}`, { name: first })}
            </Text>
          </View>
        )}
      </Tappable>
      {squad.length > 0 && (ticked || isGrave || row.decided) && usable && (
        <Pill
          label={t("teams.sheet.ask")}
          spoken={t("teams.sheet.who", { name: line.name || line.text })}
          onPress={onAsk}
          testID={player ? `sheet-who-${player.number}` : "sheet-who"}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, padding: 4, borderRadius: 8 },
  grave: { backgroundColor: colors.blush },
  line: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8, minHeight: TOUCH },
  words: { flex: 1 },
  name: { fontSize: textSizes.body, fontWeight: "600", color: colors.ink },
  text: { fontSize: textSizes.body, color: colors.ink },
  detail: { fontSize: textSizes.caption, color: colors.muted },
  warning: { fontSize: textSizes.caption, fontWeight: "500", color: colors.danger },
});
