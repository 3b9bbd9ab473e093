import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { roleName } from "@/i18n/roles";
import type { Member } from "@/rules/match/squads";
import { edgeOn, textOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";

type Props = { member: Member; kit: string; held: boolean; onPress: () => void };

/** A shirt on the pitch or the bench. The one that is `held` waits for another to swap with. */
export function LineupShirt({ member, kit, held, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { side, number, shirtName, status, role } = member;
  const starts = status === "starter";
  const spoken = [`${number} ${shirtName}`, t(`common.status.${status}`), roleName(t, role)];
  const room = starts ? "min-w-12 max-w-[104px] grow basis-12" : "w-1/5";
  const ink = starts && !held ? "bg-grass px-0.5 text-white" : "text-ink";
  return (
    <Tappable
      role="checkbox"
      aria-checked={held}
      aria-label={spoken.filter(Boolean).join(", ")}
      accessibilityHint={t("match.pitch.hint")}
      onPress={onPress}
      testID={`spot-${side}-${number}`}
      className={`items-center rounded-lg py-[3px] active:opacity-60 ${room} ${held ? "bg-amber" : ""}`}
    >
      <View
        className="h-9 w-9 items-center justify-center rounded-full border-2"
        style={{ backgroundColor: kit, borderColor: starts ? colors.white : edgeOn(kit) }}
      >
        <Text
          allowFontScaling={false}
          className="font-condensed text-card"
          style={{ color: textOn(kit) }}
        >
          {number}
        </Text>
      </View>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className={`max-w-full font-condensed text-caption ${ink}`}
      >
        {shirtName}
      </Text>
      {held && (
        <View className="absolute right-px top-px">
          <Icon name="swap-horizontal" size={14} />
        </View>
      )}
    </Tappable>
  );
}
