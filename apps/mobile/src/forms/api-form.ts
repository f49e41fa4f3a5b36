import { NoAnswerError } from "@fantamates/client";
import type { BodyInput, RouteName } from "@fantamates/domain/contract/calls";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect, useRef } from "react";
import {
  useForm,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormProps,
  type UseFormReturn,
} from "react-hook-form";

import { useErrorText } from "../i18n/error-text";
import { problemsOf, type FormProblem } from "./form-problems";
import { useLeaveGuard } from "./leave-guard";

interface ApiFormOptions<Name extends RouteName, Values extends FieldValues, Result> {
  defaultValues?: Values;
  /** Stored values, which the form follows except where the person has typed. */
  values?: Values;
  toBody: (values: Values) => BodyInput<Name>;
  onSubmit: (body: BodyInput<Name>, values: Values) => Promise<Result>;
  /** The place to navigate: the form no longer asks before it is left. */
  onDone?: (result: Result) => unknown;
  /** The field for an error code, or for a path of the body that is not named like its field. */
  fieldFor?: Partial<Record<string, NoInfer<Path<Values>>>>;
  askBeforeLeaving?: boolean;
}

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  /** Lets the form be left without a question, once its record has been deleted. */
  release: () => void;
  /** What went wrong, when it concerns no one field. */
  problem: string | undefined;
}

const loadBodyCheck = () =>
  import("./check-body").catch(() => Promise.reject(new NoAnswerError("script not loaded")));

function resolverOf<Values extends FieldValues>(
  findProblems: (values: Values) => Promise<FormProblem[]>,
): Resolver<Values> {
  async function validate(input: unknown) {
    const value = input as Values;
    const problems = await findProblems(value);
    const issues = problems.map(({ field, message }) => ({ message, path: field?.split(".") }));
    return issues.length > 0 ? { issues } : { value };
  }
  return standardSchemaResolver<Values, unknown, Values>({
    "~standard": { version: 1, vendor: "fantamates", validate },
  });
}

/** A form for one call, checked by the same schema that the server checks it by. */
export function useApiForm<Name extends RouteName, Values extends FieldValues, Result>(
  route: Name,
  options: ApiFormOptions<Name, Values, Result>,
): ApiForm<Values> {
  const { toBody, onSubmit, onDone, fieldFor = {}, askBeforeLeaving = true } = options;
  const errorText = useErrorText();
  const isSubmitting = useRef(false);
  const isReleased = useRef(false);

  const form = useForm<Values>({
    defaultValues: options.defaultValues as UseFormProps<Values>["defaultValues"],
    values: options.values,
    resetOptions: { keepDirtyValues: true },
    resolver: resolverOf(async (values: Values) => {
      try {
        (await loadBodyCheck()).checkBody(route, toBody(values));
        return [];
      } catch (error) {
        return problemsOf(error, { values, fieldFor, errorText });
      }
    }),
  });
  const { errors, isDirty } = form.formState;

  // Fetched while the person types, so that it neither delays the screen nor the first check.
  useEffect(() => {
    if (isDirty) loadBodyCheck().catch(() => undefined);
  }, [isDirty]);
  useLeaveGuard(askBeforeLeaving && isDirty, () => isReleased.current, form.formState.isSubmitting);

  async function save(values: Values): Promise<void> {
    try {
      const result = await onSubmit(toBody(values), values);
      form.reset(values, { keepDirtyValues: false, keepValues: true });
      release();
      await onDone?.(result);
    } catch (error) {
      for (const { field, message } of problemsOf(error, { values, fieldFor, errorText })) {
        form.setError((field ?? "root") as Path<Values>, { message }, { shouldFocus: true });
      }
    } finally {
      isReleased.current = false;
    }
  }

  async function submit(): Promise<void> {
    // The keyboard's Go key can be pressed again while the button is busy.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form
      .handleSubmit(save)()
      .finally(() => (isSubmitting.current = false));
  }

  function release(): void {
    isReleased.current = true;
  }

  return { ...form, submit, release, problem: errors.root?.message };
}
