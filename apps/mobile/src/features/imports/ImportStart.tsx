import { Banner, EmptyState, type LucideIcon, MainAction, Text } from "@fantamates/ui";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "../../forms/leave-guard";
import { useErrorText } from "../../i18n/error-text";
import { StackScreen } from "../../shell/StackScreen";
import type { FilePreview } from "./file-preview";

interface ImportStartProps {
  subject: "roster" | "fixtures";
  icon: LucideIcon;
  source: Pick<FilePreview<unknown, unknown>, "error" | "isReading" | "pick">;
  /** Takes the place of "Choose a file". */
  action?: { label: string; onPress: () => void };
  hasTyped?: boolean;
  children?: ReactNode;
}

export function ImportStart({
  subject,
  icon,
  source,
  action,
  hasTyped = false,
  children,
}: ImportStartProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  useLeaveGuard(hasTyped);
  const chooseFile = { label: t("imports.chooseFile"), icon: FileUp, onPress: source.pick };
  const footer = (
    <>
      {source.error && <Banner tone="bad" message={errorText(source.error)} />}
      {!action && !source.error && (
        <Text variant="caption" textAlign="center">
          {t(`imports.${subject}.formats`)}
        </Text>
      )}
      <MainAction {...(action ?? chooseFile)} busy={source.isReading} />
    </>
  );
  return (
    <StackScreen title={t(`imports.${subject}.title`)} backTo="/manage" footer={footer}>
      <EmptyState
        icon={icon}
        title={t(`imports.${subject}.heading`)}
        message={t(`imports.${subject}.intro`)}
      />
      {children}
    </StackScreen>
  );
}
