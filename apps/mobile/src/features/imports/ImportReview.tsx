import type { ImportOutcome } from "@fantamates/domain/contract/imports/schemas";
import {
  Banner,
  GroupedList,
  IconButton,
  MainAction,
  Text,
  useConfirm,
  useToast,
} from "@fantamates/ui";
import { useMutation } from "@tanstack/react-query";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ComponentType, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "../../forms/leave-guard";
import { useErrorText } from "../../i18n/error-text";
import { goBack } from "../../shell/navigation";
import { StackScreen } from "../../shell/StackScreen";
import type { FilePreview } from "./file-preview";
import type { ImportLine, ImportLines } from "./import-lines";
import { LineRow, type LineView, ProblemRow } from "./LineRow";

export interface LineEditorProps<Values> {
  title: string;
  values: Values;
  onDone: (values: Values) => void;
  onClose: () => void;
}

interface ImportReviewProps<Values> {
  subject: "roster" | "fixtures";
  source: Pick<FilePreview<unknown, unknown>, "shown" | "error" | "isReading" | "close">;
  lines: ImportLines<Values>;
  viewOf: (line: ImportLine<Values>) => LineView;
  Editor: ComponentType<LineEditorProps<Values>>;
  /** Resolves to null if the person thinks better of it. */
  onImport: (rows: Values[]) => Promise<ImportOutcome | null>;
  /** What concerns the whole file. */
  children: ReactNode;
}

function ImportAction<Values>({
  subject,
  source,
  lines,
  onImport,
}: ImportReviewProps<Values>): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const toast = useToast();
  const isImported = useRef(false);
  useLeaveGuard(lines.hasChanges, () => isImported.current);

  const importing = useMutation({
    mutationFn: () => onImport(lines.ticked),
    onSuccess(outcome) {
      if (!outcome) return;
      isImported.current = true;
      toast(t(outcome.changed > 0 ? "imports.addedAndChanged" : "imports.added", outcome));
      goBack("/manage");
    },
  });
  const error = source.error ?? importing.error;
  const { readable, toFix, ticked } = lines;
  const isAllKnown = readable.length > 0 && readable.every(({ isKnown }) => isKnown);
  const nothingToDo = t(isAllKnown ? "imports.nothingNew" : "imports.nothingTicked");

  return (
    <>
      {error && <Banner tone="bad" message={errorText(error)} />}
      {toFix.length > 0 && ticked.length > 0 && (
        <Text variant="caption" textAlign="center">
          {t("imports.unfixed", { count: toFix.length })}
        </Text>
      )}
      <MainAction
        label={
          ticked.length > 0
            ? t(`imports.${subject}.apply`, { count: ticked.length })
            : t("imports.apply")
        }
        blockedBy={ticked.length === 0 ? nothingToDo : null}
        busy={importing.isPending || source.isReading}
        onPress={() => importing.mutate()}
      />
    </>
  );
}

export function ImportReview<Values>(props: ImportReviewProps<Values>): ReactNode {
  const { subject, source, lines, viewOf, Editor, children } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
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
