import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { useEffect, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Calendar, LocaleConfig, type CalendarProps } from "react-native-calendars";
import { Tappable } from "@/component/touch/Tappable";
import { IconButton } from "@/component/ui/IconButton";
import { dateLocale, formatDay } from "@/i18n/dates";
import { colors } from "@/theme/tokens";

const MONDAY = 1;
const MONTHS = Array.from({ length: 12 }, (_, month) => new Date(2000, month));
const WEEK = Array.from({ length: 7 }, (_, day) => addDays(startOfISOWeek(0), day));
const STEPS = [
  { months: -12, icon: "play-back-outline", name: "previousYear" },
  { months: -1, icon: "chevron-back", name: "previousMonth" },
  { months: 1, icon: "chevron-forward", name: "nextMonth" },
  { months: 12, icon: "play-forward-outline", name: "nextYear" },
] as const;

type HeadingProps = {
  month: Pick<Date, "getFullYear" | "getMonth">;
  addMonth: (count: number) => void;
};

/** The library's own heading has unlabelled arrows, and no way to jump to an old match's year. */
function MonthHeading({ month, addMonth }: HeadingProps): ReactElement {
  const { t, i18n } = useTranslation();
  const locale = dateLocale(i18n.language);
  const arrows = STEPS.map(({ months, icon, name }) => (
    <IconButton
      key={name}
      icon={icon}
      color={colors.accent}
      label={t(`match.calendar.${name}`)}
      onPress={() => addMonth(months)}
      testID={`calendar-${name}`}
    />
  ));
  return (
    <View>
      <View className="flex-row items-center">
        {arrows.slice(0, 2)}
        <Text role="heading" className="flex-1 text-center text-body font-semibold text-ink">
          {format(new Date(month.getFullYear(), month.getMonth()), "LLLL yyyy", { locale })}
        </Text>
        {arrows.slice(2)}
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEK.map((day) => (
          <Text
            key={day.getDay()}
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center text-caption text-muted"
          >
            {format(day, "EEE", { locale })}
          </Text>
        ))}
      </View>
    </View>
  );
}

type DayProps = ComponentProps<NonNullable<CalendarProps["dayComponent"]>>;

/** The library's own days are 32 points wide, and are spoken in English. */
function Day({ date, marking, state, onPress }: DayProps): ReactElement | null {
  const { i18n } = useTranslation();
  if (!date) return null;
  const chosen = marking?.selected === true;
  return (
    <Tappable
      role="checkbox"
      aria-checked={chosen}
      aria-label={formatDay(date.dateString, i18n.language)}
      onPress={() => onPress?.(date)}
      testID={`day-${date.dateString}`}
      className={`h-11 w-11 items-center justify-center rounded-full border-2 active:opacity-60 ${state === "today" ? "border-accent" : "border-transparent"} ${chosen ? "bg-accent" : "bg-white"}`}
    >
      <Text
        maxFontSizeMultiplier={1.4}
        className={`text-body ${chosen ? "font-bold text-white" : "text-ink"}`}
      >
        {date.day}
      </Text>
    </Tappable>
  );
}

type Props = { value: string; onChange: (day: string) => void };

/** Picks a calendar day such as `2018-07-15`. */
export function CalendarCard({ value, onChange }: Props): ReactElement {
  const { language } = useTranslation().i18n;

  // The library announces each new month to screen readers, by the names that it is given here.
  useEffect(() => {
    const locale = dateLocale(language);
    const monthNames = MONTHS.map((month) => format(month, "LLLL", { locale }));
    LocaleConfig.locales[language] = { ...LocaleConfig.locales[""], monthNames };
    LocaleConfig.defaultLocale = language;
  }, [language]);

  return (
    <View className="overflow-hidden rounded-lg border border-edge bg-white py-1">
      <Calendar
        current={value}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={MonthHeading}
        dayComponent={Day}
        markedDates={{ [value]: { selected: true } }}
        onDayPress={({ dateString }) => onChange(dateString)}
        theme={{ calendarBackground: colors.white, weekVerticalMargin: 0 }}
      />
    </View>
  );
}
