import type { ReactElement, Ref } from "react";
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- this is its one use
import { ScrollView as NativeScrollView, type ScrollViewProps } from "react-native";

export type ScrollViewRef = NativeScrollView;

/** iOS would let content that fits be dragged too, and the drag cancels a tap that rolls. */
export const STILL_IF_IT_FITS = { alwaysBounceVertical: false, alwaysBounceHorizontal: false };

export function ScrollView(props: ScrollViewProps & { ref?: Ref<ScrollViewRef> }): ReactElement {
  return <NativeScrollView {...STILL_IF_IT_FITS} {...props} />;
}
