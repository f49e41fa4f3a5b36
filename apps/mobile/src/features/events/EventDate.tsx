import { DateBlock } from "@fantamates/ui";
import type { ReactNode } from "react";

import { useFormat } from "../../i18n/format";

export function EventDate({ startsAt }: { startsAt: string }): ReactNode {
  const { pattern } = useFormat();
  return <DateBlock day={pattern(startsAt, "d")} month={pattern(startsAt, "MMM")} />;
}
