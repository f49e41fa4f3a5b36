import type { FixtureField, RosterField } from "@fantamates/domain/rules/imports/fields";
import type { Column } from "@fantamates/domain/rules/imports/table";
import { Button, ChoiceField, Row, RowGroup, Sheet } from "@fantamates/ui";
import Columns3 from "lucide-react-native/icons/columns-3";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

type Field = RosterField | FixtureField;

interface LayoutChoicesProps {
  fields: readonly Field[];
  layout: { sheet: string; sheets: string[]; columns: Column<Field>[] };
  onChoose: (choices: { sheet?: string; columns?: string }) => void;
}

function ColumnsSheet({
  fields,
  layout,
  onChoose,
  onClose,
}: LayoutChoicesProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const asRead = layout.columns.map(({ field }) => field ?? "");
  const [chosen, setChosen] = useState<string[]>(asRead);
  const options = [
    { value: "", label: t("imports.ignoreColumn") },
    ...fields.map((value) => ({ value, label: t(`imports.fields.${value}`) })),
  ];

  function assign(column: number, field: string): void {
    setChosen(chosen.map((held, index) => (index === column ? field : held === field ? "" : held)));
  }

  function finish(): void {
    if (chosen.join() !== asRead.join()) onChoose({ columns: chosen.join() });
    onClose();
  }

  return (
    <Sheet
      open
      title={t("imports.columns")}
      onClose={finish}
      footer={<Button label={t("common.done")} onPress={finish} />}
    >
      {layout.columns.map(({ header, sample }, column) => (
        <ChoiceField
          key={column}
          label={header || t("imports.columnNumber", { number: column + 1 })}
          hint={sample ? t("imports.sample", { sample }) : undefined}
          options={options}
          value={chosen[column] ?? ""}
          onChange={(field) => assign(column, field)}
        />
      ))}
    </Sheet>
  );
}

/** Which sheet is read, and what each of its columns holds. */
export function LayoutChoices(props: LayoutChoicesProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { sheet, sheets, columns } = props.layout;
  const used = columns.flatMap(({ field }) => (field ? t(`imports.fields.${field}`) : []));

  return (
    <>
      {sheets.length > 1 && (
        <ChoiceField
          label={t("imports.sheet")}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => props.onChoose({ sheet: name, columns: undefined })}
        />
      )}
      {columns.length > 0 && (
        <RowGroup>
          <Row
            icon={Columns3}
            title={t("imports.columns")}
            subtitle={used.join(" · ") || t("imports.noColumns")}
            chevron
            onPress={() => setOpen(true)}
          />
        </RowGroup>
      )}
      {isOpen && <ColumnsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
