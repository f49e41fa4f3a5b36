import { Header, Screen, type HeaderProps, type ScreenProps } from "@fantamates/ui";
import { useCallback, type ReactNode } from "react";

import { useDocumentTitle } from "./document-title";
import { useHardwareBack } from "./hardware-back";
import { goBack } from "./navigation";
import { OfflineNote } from "./notes/OfflineNote";
import { BareBodyContext } from "./QueryView";

interface StackScreenProps extends Omit<ScreenProps, "header">, Omit<HeaderProps, "onBack"> {
  /** Where Back leads when the screen was opened by a link or a reload. */
  backTo?: string;
}

export function StackScreen(props: StackScreenProps): ReactNode {
  const { title, subtitle, action, backTo, ...screen } = props;
  useDocumentTitle(title);
  useHardwareBack(backTo);
  const onBack = useCallback(() => goBack(backTo), [backTo]);
  const header = (
    <>
      <Header title={title} subtitle={subtitle} action={action} onBack={onBack} />
      <OfflineNote />
    </>
  );
  return (
    <BareBodyContext value={screen.scroll === false}>
      <Screen header={header} {...screen} />
    </BareBodyContext>
  );
}
