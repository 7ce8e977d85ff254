import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

const DATE_FORMATS = {
  weekday: { weekday: 'long' },
  weekdayAndDay: { weekday: 'long', day: 'numeric', month: 'long' },
  day: { day: 'numeric', month: 'long' },
  shortDay: { day: 'numeric', month: 'short' },
  dayAndYear: { day: 'numeric', month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Returns a function that formats a date in the interface language, in the phone's regional variant of it. */
export function useFormatDate(): (date: Date, format: keyof typeof DATE_FORMATS) => string {
  const { language } = useTranslation().i18n;
  const locale = useLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  return (date, format) => new Intl.DateTimeFormat(locale, DATE_FORMATS[format]).format(date);
}
