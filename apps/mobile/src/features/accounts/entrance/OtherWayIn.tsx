import { type Action, Button, Text, Wrap } from "@fantamates/ui";
import type { ReactNode } from "react";

export function OtherWayIn({ question, ...action }: Action & { question: string }): ReactNode {
  return (
    <Wrap justifyContent="center" alignItems="center" rowGap={0}>
      <Text color="$muted">{question}</Text>
      <Button variant="quiet" {...action} />
    </Wrap>
  );
}
