import {
  useCallback,
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { ChoiceSheet } from "@/component/ui/ChoiceSheet";
import { Pill } from "@/component/ui/Pill";
import { colors } from "@/theme/tokens";

type MenuProps = Omit<ComponentProps<typeof Pill>, "onTouch"> & {
  title: string;
  /** The store that its choices change. Any change to it closes the sheet. */
  answeredBy?: { subscribe: (listener: () => void) => () => void };
  children: ReactNode;
};

/** A pill that opens a sheet of choices. */
export function MenuPill({ title, answeredBy, children, ...pill }: MenuProps): ReactElement {
  const [open, setOpen] = useState(false);
  const show = useCallback(() => setOpen(true), []);
  useEffect(() => answeredBy?.subscribe(() => setOpen(false)), [answeredBy]);
  const spoken = pill.label === title ? title : `${title}: ${pill.label}`;
  return (
    <>
      <Pill icon="chevron-down" spoken={spoken} {...pill} onPress={show} />
      {open && (
        <ChoiceSheet title={title} onClose={() => setOpen(false)}>
          {children}
        </ChoiceSheet>
      )}
    </>
  );
}

type PartProps = { label: string; onPress: () => void; testID: string };

/** A part of a selection that no menu shows, such as a zone. A tap takes it away. */
export function PartPill(props: PartProps): ReactElement {
  const { t } = useTranslation();
  const spoken = t("log.selection.remove", { part: props.label });
  return <Pill selected icon="close" spoken={spoken} color={colors.ink} {...props} />;
}
