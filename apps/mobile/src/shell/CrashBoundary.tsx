import { Button, ErrorState, Screen } from "@fantamates/ui";
import { reloadAppAsync } from "expo";
import { Component, type ContextType, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RuntimeContext } from "../state/runtime";
import { startAfresh } from "./navigation";

function CrashScreen({ onLeave }: { onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen centered>
      <ErrorState
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.toMatches"), onPress: onLeave }}
      />
      <Button variant="quiet" label={t("common.crash.restart")} onPress={() => reloadAppAsync()} />
    </Screen>
  );
}

/** Keeps a crash from taking the app with it, and reports it. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  static override contextType = RuntimeContext;
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    const runtime = this.context as ContextType<typeof RuntimeContext>;
    runtime?.services.crashReporter?.recordError(error);
  }

  private readonly leave = (): void => {
    startAfresh("/");
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? <CrashScreen onLeave={this.leave} /> : this.props.children;
  }
}

export function withCrashBoundary({ children }: PropsWithChildren): React.JSX.Element {
  return <CrashBoundary>{children}</CrashBoundary>;
}
