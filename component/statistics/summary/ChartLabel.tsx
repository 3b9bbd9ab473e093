import type { ReactElement, ReactNode } from "react";
import { Text, type TextProps } from "react-native";

/** The height of a chart's label, which does not grow with the phone's text size. */
export const LINE = 18;

export function ChartLabel(props: TextProps & { text: ReactNode }): ReactElement {
  const { text, className = "text-caption text-ink", ...rest } = props;
  const look = `h-[18px] text-center font-condensed leading-[18px] ${className}`;
  return (
    <Text allowFontScaling={false} className={look} {...rest}>
      {text}
    </Text>
  );
}
