import { memo, type ReactElement } from "react";
import { Chip } from "@/component/ui/Chip";
import type { IconName } from "@/component/ui/Icon";
import { colors } from "@/theme/tokens";

/** For a light ground, for the night, and for a button that has nothing to act on. */
const TONES = {
  light: { ink: colors.blue, ground: colors.white, edge: colors.blue },
  night: { ink: colors.white, ground: colors.night, edge: colors.sky },
  idle: { ink: colors.ink, ground: "transparent", edge: "transparent" },
};

export type WordButtonProps = {
  label: string;
  /** What a screen reader says, where the label is too short to stand alone. */
  spoken?: string;
  onTouch: () => void;
  /** The words are fitted to it, on two lines if need be. */
  width: number;
  /** It takes a share of what is left of its row. */
  grow?: boolean;
  tone?: keyof typeof TONES;
  filled?: boolean;
  icon?: IconName;
  waits?: boolean;
  testID: string;
};

/** A button of the sheet's crowded rows. Its width is set, so that no language moves its neighbours. */
export const WordButton = memo(function WordButton(props: WordButtonProps): ReactElement {
  const { label, spoken = label, tone = "light", filled, icon, ...touch } = props;
  const { ink, ground, edge } = TONES[tone];
  const look = filled ? { ink: ground, fill: edge, edge } : { ink, fill: ground, edge };
  return <Chip {...touch} {...look} text={label} spoken={spoken} lead={icon} icon={null} />;
});
