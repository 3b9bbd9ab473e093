import { useWindowDimensions } from "react-native";

const SHORT_SCREEN = 500;

/** Whether height is scarce and width is not, as on a phone on its side. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_SCREEN && width > height;
}
