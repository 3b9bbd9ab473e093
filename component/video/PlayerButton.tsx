import type { ReactElement } from "react";
import { Chip } from "@/component/ui/Chip";
import type { IconName } from "@/component/ui/Icon";
import { colors, TOUCH } from "@/theme/tokens";

const TONES = {
  plain: { fill: colors.dusk, ink: colors.white },
  lit: { fill: colors.sky, ink: colors.night },
  running: { fill: colors.primary, ink: colors.white },
  stopped: { fill: colors.amber, ink: colors.night },
};

type Props = {
  label: string;
  onTouch: () => void;
  icon?: IconName;
  text?: string;
  tone?: keyof typeof TONES;
  waits?: boolean;
  repeats?: boolean;
  testID: string;
};

/** A control on the player's dark ground. It works while another finger rests on the screen. */
export function PlayerButton(props: Props): ReactElement {
  const { icon, text, label, tone = "plain", ...touch } = props;
  // Voice control finds a button by the words that it shows.
  const spoken = text ? `${text}, ${label}` : label;
  return (
    <Chip
      {...touch}
      {...TONES[tone]}
      text={text}
      spoken={spoken}
      lead={icon}
      icon={null}
      width={TOUCH}
    />
  );
}
