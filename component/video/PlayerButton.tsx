import type { ReactElement } from "react";
import type { Acting } from "@/component/touch/Control";
import { Chip } from "@/component/ui/Chip";
import type { IconName } from "@/component/ui/Icon";
import { colors, TOUCH } from "@/theme/tokens";

const TONES = {
  plain: colors.dusk,
  lit: colors.sky,
  running: colors.primary,
  stopped: colors.amber,
};

type Props = Acting & { label: string; icon?: IconName; text?: string; tone?: keyof typeof TONES };

/** A control on the player's dark ground. It works while another finger rests on the screen. */
export function PlayerButton(props: Props): ReactElement {
  const { icon, text, label, tone = "plain", ...touch } = props;
  // Voice control finds a button by the words that it shows.
  const spoken = text ? `${text}, ${label}` : label;
  return (
    <Chip
      {...touch}
      fill={TONES[tone]}
      text={text}
      spoken={spoken}
      lead={icon}
      icon={null}
      width={TOUCH}
    />
  );
}
