import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { TOUCH } from "@/theme/tokens";
import { AnyFingerTappable, Tappable } from "./Tappable";
import { TouchDown } from "./TouchDown";

/** `onTouch` makes a control of a tagging screen, a `TouchDown`. `onPress` makes a `Tappable`. */
export type Acting = {
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & (
  | { onPress: () => void; disabled?: boolean; className?: string; onTouch?: undefined }
  | { onTouch: () => void; waits?: boolean }
);

type Props = {
  acting: Acting;
  label: string;
  look: StyleProp<ViewStyle>;
  /** Given for a control that is on or off. */
  chosen?: boolean;
  anyFinger?: boolean;
  children: ReactNode;
};

const THUMB = { minWidth: TOUCH, minHeight: TOUCH };

/** Puts one look on either touch primitive. */
export function Control({ acting, label, look, chosen, anyFinger, children }: Props): ReactElement {
  const style = [look, acting.style];
  if (acting.onTouch) {
    return (
      <TouchDown {...acting} label={label} chosen={chosen} style={[THUMB, style]}>
        {children}
      </TouchDown>
    );
  }
  const Primitive = anyFinger ? AnyFingerTappable : Tappable;
  return (
    <Primitive
      {...acting}
      role={chosen === undefined ? "button" : "checkbox"}
      aria-checked={chosen}
      aria-label={label}
      className={`min-h-11 min-w-11 max-w-full active:opacity-60 ${acting.disabled ? "opacity-40" : ""} ${acting.className ?? ""}`}
      style={style}
    >
      {children}
    </Primitive>
  );
}
