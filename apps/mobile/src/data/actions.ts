import { useToast } from "@fantamates/ui";
import type { UseMutationResult } from "@tanstack/react-query";

import { useErrorText } from "../i18n/error-text";

/** A call's input, which may be left out when all of it is optional. */
export type Variables<Input> = object extends Input ? Input | void : Input;

/** A write behind a plain button. A failure shows as a toast, and `run` resolves to false. */
export interface Action<Input> {
  run: (input: Input) => Promise<boolean>;
  isPending: boolean;
}

export function useAction<Result, Input>(
  mutation: UseMutationResult<Result, Error, Input>,
): Action<Input> {
  const toast = useToast();
  const errorText = useErrorText();
  return {
    isPending: mutation.isPending,
    async run(input) {
      try {
        await mutation.mutateAsync(input);
        return true;
      } catch (error) {
        toast(errorText(error), "bad");
        return false;
      }
    },
  };
}
