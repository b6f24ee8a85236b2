/** Each value with its words: a table such as core's `BODY_AREAS`, or pairs where the values are numbers. */
export type Options<Value extends string | number> =
  Readonly<Record<Value & string, string>> | readonly (readonly [Value, string])[];

export function optionPairs<Value extends string | number>(options: Options<Value>): [Value, string][] {
  return (Array.isArray(options) ? options : Object.entries(options)) as [Value, string][];
}
