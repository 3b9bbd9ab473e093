import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { formatDay } from "@/i18n/dates";
import { CalendarCard } from "./CalendarCard";
import { Field } from "./Field";
import { PickerBox } from "./PickerBox";

type Props = { label: string; value: string; onChange: (day: string) => void; testID: string };

/** A day in words, which unfolds into a calendar. */
export function DateField({ label, value, onChange, testID }: Props): ReactElement {
  const { i18n } = useTranslation();
  const [open, setOpen] = useState(false);

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!open);
  }

  function pick(day: string): void {
    onChange(day);
    setOpen(false);
  }

  return (
    <Field label={label}>
      <PickerBox
        label={label}
        text={formatDay(value, i18n.language)}
        icon={open ? "chevron-up" : "calendar-outline"}
        expanded={open}
        onPress={toggle}
        testID={testID}
      />
      {open && <CalendarCard value={value} onChange={pick} />}
    </Field>
  );
}
