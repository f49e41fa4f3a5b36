import {
  Banner,
  ChoiceField,
  DateField,
  SegmentedField,
  SwitchRow,
  TextField,
  TimeField,
} from "@fantamates/ui";
import type { ComponentProps, ComponentType, ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

/** A control's own props, less those that the form supplies. */
type Bound<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, "value" | "onChange" | "onBlur" | "error" | "ref">;

function bind<Props>(Input: ComponentType<Props>) {
  return function FormField<Values extends FieldValues>({
    control,
    name,
    ...own
  }: Bound<Values, Props>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    const state = {
      value: field.value,
      onChange: field.onChange,
      error: fieldState.error?.message,
    };
    return <Input {...(own as Props)} {...state} />;
  };
}

export const FormChoiceField = bind(ChoiceField<string | number>);
export const FormSegmentedField = bind(SegmentedField<string | number>);
export const FormDateField = bind(DateField);
export const FormTimeField = bind(TimeField);
export const FormSwitchRow = bind(SwitchRow);

/** Unlike the other fields, it takes the focus when it is the first with a problem. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...own
}: Bound<Values, ComponentProps<typeof TextField>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField {...own} {...{ ref, value, onChange, onBlur }} error={fieldState.error?.message} />
  );
}

export function FormProblem({ form }: { form: { problem: string | undefined } }): ReactNode {
  return form.problem ? <Banner tone="bad" message={form.problem} /> : null;
}
