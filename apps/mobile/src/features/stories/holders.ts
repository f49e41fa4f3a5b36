import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";

const MOST_NAMED = 3;

/** Words everyone who shares an honour: "Anna and Luca", or "Anna, Luca and 4 others". */
export function useHolderNames(): (holders: readonly { name: string }[]) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (holders) => {
    const names = holders.map(({ name }) => name).sort();
    if (names.length <= MOST_NAMED) return format.list(names);
    const named = names.slice(0, MOST_NAMED - 1);
    return format.list([...named, t("stories.others", { others: names.length - named.length })]);
  };
}
