import {
  Badge,
  Button,
  CheckRow,
  IconButton,
  Row,
  space,
  Text,
  XStack,
  YStack,
} from "@fantamates/ui";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { dotted } from "../../i18n/phrases";
import type { ImportLine } from "./import-lines";

export interface LineView {
  title: string;
  details: ReactNode;
  /** A question that goes with a ticked row. */
  question?: ReactNode;
}

interface LineRowProps extends LineView {
  line: ImportLine<unknown>;
  onTick: (ticked: boolean) => void;
  onEdit: () => void;
}

export function LineRow({
  line,
  title,
  details,
  question,
  onTick,
  onEdit,
}: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const subtitle = (
    <>
      {details}
      {line.marks.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
    </>
  );
  const number = (
    <Text variant="caption" minWidth={16}>
      {line.row}
    </Text>
  );
  const shown = { title, subtitle, leading: number };

  return (
    <YStack>
      <XStack alignItems="center">
        <YStack flex={1}>
          {line.isKnown ? (
            <Row {...shown} />
          ) : (
            <CheckRow {...shown} value={line.ticked} onChange={onTick} />
          )}
        </YStack>
        <IconButton
          icon={Pencil}
          size={18}
          color="muted"
          label={t("imports.edit", { row: line.row })}
          onPress={onEdit}
        />
      </XStack>
      {line.ticked && question ? (
        <YStack gap={space.sm} paddingHorizontal={space.lg} paddingBottom={space.lg}>
          {question}
        </YStack>
      ) : null}
    </YStack>
  );
}

export function ProblemRow({
  line,
  title,
  onEdit,
}: Pick<LineRowProps, "line" | "title" | "onEdit">): ReactNode {
  const { t } = useTranslation();
  const { row, problems } = line;
  return (
    <Row
      title={dotted(t("imports.rowNumber", { row }), title)}
      subtitle={problems.map(({ code, value }) => (
        <Text key={`${code} ${value}`} variant="caption" color="$bad" flexShrink={1}>
          {t(`imports.problems.${code}`, { value })}
        </Text>
      ))}
      control={
        <Button
          compact
          variant="secondary"
          label={t("imports.fix")}
          accessibilityLabel={t("imports.fixRow", { row })}
          onPress={onEdit}
        />
      }
    />
  );
}
