type Merged<Union> = (Union extends unknown ? (part: Union) => void : never) extends (
  whole: infer Whole,
) => void
  ? Whole
  : never;

type ErrorsOf<Area> = Area extends { errors: infer Errors } ? Errors : never;

export type Assembled<Areas> = { [Name in keyof Areas]: Omit<Areas[Name], "errors"> } & {
  errors: Merged<ErrorsOf<Areas[keyof Areas]>>;
};

/** Each area's file words its own errors; this gathers them, so that `errors.<code>` finds any. */
export function assemble<Areas extends Record<string, object>>(areas: Areas): Assembled<Areas> {
  const errors = {} as Assembled<Areas>["errors"] & object;
  for (const area of Object.values(areas)) {
    if ("errors" in area) Object.assign(errors, area.errors);
  }
  return { ...areas, errors } as Assembled<Areas>;
}
