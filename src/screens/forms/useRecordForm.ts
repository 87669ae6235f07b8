import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useInputErrorText } from '@/i18n/useInputErrorText';
import type { InputError } from '@/lib/parseResult';

/** Returns a form whose typed `Values` are parsed by `schema`, with translated errors. */
export function useRecordForm<Values extends FieldValues, Fields>(
  schema: z.ZodType<Fields, Values>,
  createInitialValues: () => DefaultValues<Values>,
): UseFormReturn<Values, unknown, Fields> {
  const getErrorText = useInputErrorText();
  const [defaultValues] = useState(createInitialValues);
  return useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema, {
      error: (issue) =>
        issue.code === 'custom' ? getErrorText(issue.params as InputError) : undefined,
    }),
  });
}
