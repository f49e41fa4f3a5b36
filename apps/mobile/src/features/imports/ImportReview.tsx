import { type Action, GroupedList, IconButton, useConfirm } from "@fantamates/ui";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../shell/StackScreen";
import type { ImportLine, ImportLines } from "./import-lines";
import { ImportAction, type ImportActionProps } from "./ImportAction";
import { LineRow, type LineView, ProblemRow } from "./LineRow";

const ROWS_TICKED_BY_HAND = 6;

export interface LineEditorProps<Values> {
  title: string;
  values: Values;
  onDone: (values: Values) => void;
  onClose: () => void;
}

interface ImportReviewProps<Values> extends ImportActionProps<Values> {
  viewOf: (line: ImportLine<Values>) => LineView;
  Editor: ComponentType<LineEditorProps<Values>>;
  /** What concerns the whole file. */
  children: ReactNode;
}

function useTickAll<Values>({
  readable,
  ticked,
  tickAll,
}: ImportLines<Values>): Action | undefined {
  const { t } = useTranslation();
  const tickable = readable.filter(({ isKnown }) => !isKnown).length;
  if (tickable <= ROWS_TICKED_BY_HAND) return undefined;
  const areAllTicked = ticked.length >= tickable;
  return {
    label: t(areAllTicked ? "imports.tickNone" : "imports.tickAll"),
    onPress: () => tickAll(!areAllTicked),
  };
}

export function ImportReview<Values>(props: ImportReviewProps<Values>): ReactNode {
  const { subject, source, lines, viewOf, Editor, children } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const tickAll = useTickAll(lines);
  const [editing, setEditing] = useState<ImportLine<Values> | null>(null);

  async function startAgain(): Promise<void> {
    const question = {
      title: t("imports.startAgain"),
      message: t("common.leave.message"),
      confirmLabel: t("common.leave.discard"),
      destructive: true,
    };
    if (!lines.hasChanges || (await confirm(question))) source.close();
  }

  function renderLine(line: ImportLine<Values>): ReactNode {
    const shown = { line, ...viewOf(line), onEdit: () => setEditing(line) };
    if (line.problems.length > 0) return <ProblemRow {...shown} />;
    return <LineRow {...shown} onTick={(ticked) => lines.change(line, { ticked })} />;
  }

  return (
    <StackScreen
      title={t(`imports.${subject}.title`)}
      subtitle={source.shown?.file.name}
      action={<IconButton icon={RotateCcw} label={t("imports.startAgain")} onPress={startAgain} />}
      backTo="/manage"
      scroll={false}
      footer={<ImportAction {...props} />}
    >
      <GroupedList
        above={children}
        sections={[
          {
            key: "toFix",
            title: t("imports.toFix", { rows: lines.toFix.length }),
            data: lines.toFix,
          },
          {
            key: "read",
            title: t("imports.toCheck", { rows: lines.readable.length }),
            action: tickAll,
            data: lines.readable,
          },
        ]}
        keyOf={({ key }) => key}
        renderItem={renderLine}
      />
      {editing && (
        <Editor
          title={t("imports.rowNumber", { row: editing.row })}
          values={editing.values}
          onClose={() => setEditing(null)}
          onDone={(values) => {
            lines.change(editing, {
              values,
              ticked: true,
              isKnown: false,
              marks: [],
              problems: [],
            });
            setEditing(null);
          }}
        />
      )}
    </StackScreen>
  );
}
