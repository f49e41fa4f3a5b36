import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { capitalised } from "../../i18n/phrases";

interface DateHeadings {
  /** Sunday 10 January, from `2027-01-10` */
  day: (date: string) => string;
  /** January 2027, from `2027-01` */
  month: (month: string) => string;
}

export function useDateHeadings(): DateHeadings {
  const { t } = useTranslation();
  const { calendarDate } = useFormat();
  return {
    day: (date) => capitalised(calendarDate(date, t("events.patterns.day"))),
    month: (month) => capitalised(calendarDate(`${month}-01`, t("events.patterns.month"))),
  };
}
