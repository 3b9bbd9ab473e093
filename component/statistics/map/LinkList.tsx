import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Pickable } from "@/component/statistics/picking";
import { Pill } from "@/component/ui/Pill";
import type { Member } from "@/rules/match/squads";
import type { Link } from "@/rules/statistics/mapLinks";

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
          className="flex-row items-center gap-2 px-1"
        >
          <Text className="flex-1 text-body text-ink">{`${named(from)} → ${named(to)}`}</Text>
          <Text
            testID={`link-${from.number}-${to.number}`}
            className="text-body font-bold text-ink"
          >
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
