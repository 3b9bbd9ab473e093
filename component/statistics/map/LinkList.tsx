import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Pickable } from "@/component/statistics/picking";
import { Pill } from "@/component/ui/Pill";
import type { Member } from "@/rules/match/squads";
import type { Link } from "@/rules/statistics/mapLinks";
import { colors, textSizes } from "@/theme/tokens";

const FIRST_ROWS = 8;

/** Who passed to whom, the most frequent first. */
export function LinkList({ links }: { links: Link[] }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const named = ({ number, shirtName }: Member): string => `${number}\u00a0${shirtName}`;
  return (
    <View>
      {links.slice(0, showsAll ? undefined : FIRST_ROWS).map(({ from, to, count, selection }) => (
        <Pickable
          key={`${from.id} ${to.id}`}
          selection={selection}
          label={`${named(from)}, ${t("statistics.toPlayer", { player: named(to) })}: ${count}`}
          style={styles.row}
        >
          <Text style={styles.names}>{`${named(from)} → ${named(to)}`}</Text>
          <Text testID={`link-${from.number}-${to.number}`} style={styles.count}>
            {count}
          </Text>
        </Pickable>
      ))}
      {!showsAll && links.length > FIRST_ROWS && (
        <Pill
          label={t("statistics.pitchView.allLinks", { links: links.length })}
          onPress={() => setShowsAll(true)}
          testID="links-all"
        />
      )}
      <Text className="pt-2 text-caption text-muted">{t("statistics.pitchView.linkHint")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 4 },
  names: { flex: 1, fontSize: textSizes.body, color: colors.ink },
  count: { fontSize: textSizes.body, fontWeight: "700", color: colors.ink },
});
