import type { ReactNode } from "react";

import { ForgottenPassword } from "./ForgottenPassword";
import type { PasswordQuestion } from "./password-question";

interface CodeIfNeededProps {
  question: PasswordQuestion;
  /** Repeats what the server refused. */
  retry: () => Promise<void>;
}

export function CodeIfNeeded({ question, retry }: CodeIfNeededProps): ReactNode {
  function carryOn(): void {
    question.waive();
    void retry();
  }
  return question.needsCode && <ForgottenPassword onProved={carryOn} />;
}
