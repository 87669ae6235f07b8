import type { z } from 'zod';

/** Returns the `InputError` of each invalid field of a form, by field name. */
export function getInputErrors(schema: z.ZodType, values: unknown): Record<string, unknown> {
  const issues = (schema.safeParse(values).error?.issues ?? []) as z.core.$ZodIssueCustom[];
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.params]));
}
