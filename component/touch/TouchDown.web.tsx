import type { MouseEvent, PointerEvent, ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import type { TouchDownProps } from "./touchProps";

/** Without this, the browser would follow the touch with a click on whatever the tap uncovered. */
function suppressClick(view: View | null): void {
  const element = view as unknown as HTMLElement | null;
  element?.addEventListener("touchstart", (event) => event.preventDefault(), { passive: false });
}

/** The browser twin of the phone's TouchDown: it too acts as each finger lands. */
export function TouchDown({
  onTouch,
  label,
  style,
  testID,
  children,
}: TouchDownProps): ReactElement {
  const handlers = {
    onPointerDown({ button, clientX, clientY, currentTarget }: PointerEvent<HTMLElement>): void {
      const { left, top } = currentTarget.getBoundingClientRect();
      if (button === 0) onTouch({ x: clientX - left, y: clientY - top });
    },
    onClick({ detail }: MouseEvent): void {
      if (detail === 0) onTouch(null);
    },
  } as unknown as ViewProps;
  return (
    <View
      ref={suppressClick}
      role="button"
      aria-label={label}
      className="cursor-pointer select-none active:opacity-70"
      style={style}
      testID={testID}
      {...handlers}
    >
      {children}
    </View>
  );
}
