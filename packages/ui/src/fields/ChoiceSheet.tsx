import Check from "lucide-react-native/icons/check";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";

import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import type { Option } from "../controls/Segmented";
import { EmptyState } from "../feedback/EmptyState";
import { Sheet } from "../overlays/Sheet";
import { GroupedList } from "../rows/GroupedList";
import { Row } from "../rows/Row";
import { RowGroup } from "../rows/RowGroup";
import { useUi } from "../theme/ui-context";
import { SearchField } from "./SearchField";

interface ChoiceSheetProps<Value> {
  open: boolean;
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  value?: NoInfer<Value> | null;
  onChoose: (value: NoInfer<Value>) => unknown;
  onClose: () => void;
}

const MOST_WITHOUT_SEARCH = 8;

function searchable(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("_", " ")
    .toLowerCase()
    .trim();
}

export function ChoiceSheet<const Value extends string | number>(
  props: ChoiceSheetProps<Value>,
): ReactNode {
  const { open, title, message, options, value, onChoose, onClose } = props;
  const { labels } = useUi();
  const [search, setSearch] = useState("");

  const close = (): void => {
    setSearch("");
    onClose();
  };
  const row = (option: Option<Value>): ReactNode => (
    <Row
      key={option.value}
      title={option.label}
      subtitle={option.hint}
      highlight={option.value === value}
      trailing={option.value === value && <Icon icon={Check} color="action" />}
      onPress={() => {
        void onChoose(option.value);
        close();
      }}
    />
  );

  if (!open) return null;
  const note = message ? <Text color="$muted">{message}</Text> : null;
  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet open title={title} onClose={close}>
        {note}
        <RowGroup>{options.map(row)}</RowGroup>
      </Sheet>
    );
  }

  const wanted = searchable(search);
  const found = options.filter(({ label, hint = "" }) =>
    searchable(`${label} ${hint}`).includes(wanted),
  );
  return (
    <Sheet open title={title} onClose={close} scroll={false}>
      <GroupedList
        above={
          <>
            {note}
            <SearchField label={labels.search} value={search} onChange={setSearch} />
          </>
        }
        sections={[{ key: "found", data: found }]}
        keyOf={(option) => String(option.value)}
        renderItem={row}
        empty={<EmptyState icon={SearchX} title={labels.noResults} />}
      />
    </Sheet>
  );
}
