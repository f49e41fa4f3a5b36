import { isTemporary, NoAnswerError } from "@fantamates/client";
import { ErrorState, Skeleton, useGutter, YStack } from "@fantamates/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import { createContext, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorText } from "../i18n/error-text";
import { goBack } from "./navigation";
import { NotStored } from "./NotStored";

/** True in a screen whose body scrolls and pads itself. */
export const BareBodyContext = createContext(false);

interface QueryStatusProps {
  query: UseQueryResult;
  loading?: ReactNode;
}

/** What stands in the place of data that is not there. */
export function QueryStatus({ query, loading = <Skeleton /> }: QueryStatusProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { error } = query;
  if (!error) return loading;

  const retry = { label: t("common.tryAgain"), onPress: () => query.refetch() };
  if (error instanceof NoAnswerError) return <NotStored retry={retry} />;
  const action = isTemporary(error)
    ? retry
    : { label: t("common.goBack"), onPress: () => goBack() };
  return <ErrorState title={t("common.notLoaded")} message={errorText(error)} action={action} />;
}

interface QueryViewProps<Data> extends QueryStatusProps {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Stored data stays on screen while the server is out of reach, but not once it is refused. */
export function QueryView<Data>({ children, ...status }: QueryViewProps<Data>): ReactNode {
  const { data, error } = status.query;
  const isBare = use(BareBodyContext);
  const gutter = useGutter();
  if (data !== undefined && isTemporary(error)) return children(data);
  if (!isBare) return <QueryStatus {...status} />;
  return (
    <YStack paddingHorizontal={gutter}>
      <QueryStatus {...status} />
    </YStack>
  );
}
