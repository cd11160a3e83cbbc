import {zodResolver} from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import {useEffect, useState} from 'react';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';

import {usePersistedState} from '../../offline/usePersistedState';

export interface PersistedFormOptions<Values extends FieldValues, Output> {
  /** Names the stored draft. */
  name: string;
  /** Read on the first render only. */
  initialValues: NoInfer<Values>;
  schema: z.ZodType<Output, Values>;
}

/** A form whose changed values survive a restart, until `discardDraft`. */
export function usePersistedForm<Values extends FieldValues, Output>(
  options: PersistedFormOptions<Values, Output>,
) {
  const [initialValues] = useState(options.initialValues);
  const [draft, setDraft, discardDraft] = usePersistedState<Values | null>(
    `draft/${options.name}`,
    null,
  );
  const form = useForm<Values, unknown, Output>({
    defaultValues: (draft ?? initialValues) as DefaultValues<Values>,
    resolver: zodResolver(options.schema),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({name, values}) => {
          // `name` is absent when only the submission state has changed.
          if (name) {
            setDraft(isEqual(values, initialValues) ? null : {...values});
          }
        },
      }),
    [form, initialValues, setDraft],
  );

  return {form, hasDraft: draft !== null, setDraft, discardDraft};
}
