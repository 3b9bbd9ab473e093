import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";
import { Tappable } from "@/component/touch/Tappable";
import { i18n } from "@/i18n";
import type { Selection } from "@/rules/log/selection";

type Picked = Partial<Selection>;
type Picking = {
  /** The events of the number, zone or mark that was tapped last. */
  picked: Picked | null;
  isPicked: (selection: Picked) => boolean;
  /** Picking what is picked lets it go. */
  pick: (selection: Picked | null) => void;
};

/** The last minutes stay the same choice while the clock moves them on. */
export function selectionKey(selection: Picked): string {
  return JSON.stringify(selection, (key, value: unknown) => (key === "now" ? undefined : value));
}

/** A store and not React state, so that a tap redraws two numbers and not the whole page. */
function createPicking(): StoreApi<Picking> {
  let key: string | null = null;
  const isPicked = (selection: Picked): boolean => key !== null && key === selectionKey(selection);
  return createStore<Picking>((set) => ({
    picked: null,
    isPicked,
    pick: (selection) => {
      const picked = selection && !isPicked(selection) ? selection : null;
      key = picked && selectionKey(picked);
      set((state) => (state.picked === picked ? state : { picked }));
    },
  }));
}

const PickingContext = createContext(createPicking());

/** Holds the pick of the numbers inside it, until `scope` changes. */
export function PickingScope(props: { scope: unknown; children: ReactNode }): ReactElement {
  const { scope, children } = props;
  const [store] = useState(createPicking);
  useLayoutEffect(() => store.getState().pick(null), [store, scope]);
  return <PickingContext value={store}>{children}</PickingContext>;
}

export function usePicking(): Picking {
  return useStore(useContext(PickingContext));
}

type Props = {
  selection: Picked;
  /** Spoken. */
  label: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
  pickedLook?: string;
  testID?: string;
  children: ReactNode;
};

/** A number that leads to its events. */
export function Pickable(props: Props): ReactElement {
  const { selection, label, className = "", pickedLook = "border-blue bg-field", ...rest } = props;
  const store = useContext(PickingContext);
  const chosen = useStore(store, ({ isPicked }) => isPicked(selection));
  return (
    <Tappable
      role="checkbox"
      aria-checked={chosen}
      aria-label={label}
      accessibilityHint={i18n.t("statistics.pickHint")}
      onPress={() => store.getState().pick(selection)}
      className={`min-h-11 min-w-11 rounded-lg border-2 active:opacity-60 ${className} ${chosen ? pickedLook : "border-transparent"}`}
      {...rest}
    />
  );
}
