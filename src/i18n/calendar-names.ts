import type { Language } from "./translator";

interface CalendarNames {
  /** Monday first. */
  readonly weekdays: Record<"short" | "long", readonly string[]>;
  readonly months: Record<"short" | "long", readonly string[]>;
  /** Follows the day of the month: "12 Jan" and "12. Jan". */
  readonly dayOfMonthSuffix: string;
}

// Intl.DateTimeFormat abbreviates differently on each OS version and is slow on Hermes.
export const calendarNames: Record<Language, CalendarNames> = {
  en: {
    weekdays: {
      short: ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
      long: ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"],
    },
    months: {
      short: ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"],
      long: [
        "January",
        "February",
        "March",
        "April",
        "May",
        "June",
        "July",
        "August",
        "September",
        "October",
        "November",
        "December",
      ],
    },
    dayOfMonthSuffix: "",
  },
  de: {
    weekdays: {
      short: ["Mo", "Di", "Mi", "Do", "Fr", "Sa", "So"],
      long: ["Montag", "Dienstag", "Mittwoch", "Donnerstag", "Freitag", "Samstag", "Sonntag"],
    },
    months: {
      short: ["Jan", "Feb", "Mär", "Apr", "Mai", "Jun", "Jul", "Aug", "Sep", "Okt", "Nov", "Dez"],
      long: [
        "Januar",
        "Februar",
        "März",
        "April",
        "Mai",
        "Juni",
        "Juli",
        "August",
        "September",
        "Oktober",
        "November",
        "Dezember",
      ],
    },
    dayOfMonthSuffix: ".",
  },
};
