import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import type { Selection } from "@/rules/stats/selection";
import { colors, TOUCH } from "@/theme/tokens";

type Picked = Partial<Selection>;
type Picking = {
  /** The events of the number, zone or mark that was tapped last. */
  picked: Picked | null;
  isPicked: (selection: Picked) => boolean;
  /** Picking what is picked lets it go. */
  pick: (selection: Picked | null) => void;
};

const PickingContext = createContext<Picking>({
  picked: null,
  isPicked: () => false,
  pick: () => {},
});

/** The last minutes stay the same choice while the clock moves them on. */
export function selectionKey(selection: Picked): string {
  return JSON.stringify(selection, (key, value: unknown) => (key === "now" ? undefined : value));
}

/** Holds the pick of the numbers inside it, until `scope` changes. */
export function PickingScope(props: { scope: unknown; children: ReactNode }): ReactElement {
  const { scope, children } = props;
  const [last, setLast] = useState<{ scope: unknown; picked: Picked } | null>(null);
  if (last && last.scope !== scope) setLast(null);
  const picked = last && last.scope === scope ? last.picked : null;
  const picking = useMemo((): Picking => {
    const key = picked && selectionKey(picked);
    const isPicked = (selection: Picked): boolean =>
      key !== null && key === selectionKey(selection);
    const pick = (next: Picked | null): void =>
      setLast(next && !isPicked(next) ? { scope, picked: next } : null);
    return { picked, isPicked, pick };
  }, [picked, scope]);
  return <PickingContext value={picking}>{children}</PickingContext>;
}

export function usePicking(): Picking {
  return useContext(PickingContext);
}

type Props = {
  selection: Picked;
  /** Spoken. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pickedStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

/** A number that leads to its events. */
export function Pickable(props: Props): ReactElement {
  const { selection, label, style, pickedStyle = styles.picked, ...rest } = props;
  const { t } = useTranslation();
  const { isPicked, pick } = usePicking();
  const chosen = isPicked(selection);
  return (
    <Tappable
      role="checkbox"
      aria-checked={chosen}
      aria-label={label}
      accessibilityHint={t("statistics.pickHint")}
      onPress={() => pick(selection)}
      className="active:opacity-60"
      style={[styles.target, style, chosen && pickedStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: "transparent",
  },
  picked: { borderColor: colors.blue, backgroundColor: colors.field },
});
