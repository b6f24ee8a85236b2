// How a schema states what must hold between its fields.
import * as z from './zod';

export type Problem = [path: string, message: string];
export type Rule = [isBroken: boolean, path: string, message: string];

export function broken(rules: Rule[], pathPrefix = ''): Problem[] {
  return rules.filter(([isBroken]) => isBroken).map(([, path, message]) => [pathPrefix + path, message]);
}

/** Rules that span fields. They run once every field is sound by itself. */
export function obeying<T>(problemsOf: (value: T) => Problem[]): z.core.$ZodCheck<T> {
  return z.check<T>(({ value, issues }) => {
    if (issues.length > 0) return;
    for (const [path, message] of problemsOf(value)) {
      issues.push({ code: 'custom', input: value, path: path.split('.'), message });
    }
  });
}
