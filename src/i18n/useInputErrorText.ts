import { useTranslation } from 'react-i18next';

import type { InputError } from '@/lib/parseResult';

/** Returns a function that translates an `InputError`, and passes `undefined` through. */
export function useInputErrorText(): (error: InputError | undefined) => string | undefined {
  const { t } = useTranslation();
  return (error) => error && t(`inputErrors.${error.code}`, { replace: error });
}
