import {z} from 'zod';

import type {LocalFile} from '../../services/files';

export type SourceKind = 'url' | 'file';

const MAX_FILE_MEGABYTES = 5;

export const sourceFormSchema = z
  .object({
    kind: z.enum(['url', 'file']),
    url: z.string().trim(),
    file: z.custom<LocalFile>().nullable(),
    isOwnSchedule: z.boolean(),
  })
  .refine(({kind, url}) => kind !== 'url' || url !== '', {
    path: ['url'],
    message: 'Paste the link to your listing page or calendar.',
  })
  .refine(({kind, file}) => kind !== 'file' || file !== null, {
    path: ['file'],
    message: 'Choose a calendar file.',
  })
  .refine(
    ({kind, file}) =>
      kind !== 'file' || (file?.sizeBytes ?? 0) <= MAX_FILE_MEGABYTES * 2 ** 20,
    {
      path: ['file'],
      message: `Calendar files can be up to ${MAX_FILE_MEGABYTES} MB. Choose a smaller file.`,
    },
  );

export type SourceFormValues = z.infer<typeof sourceFormSchema>;

export const EMPTY_SOURCE_FORM: SourceFormValues = {
  kind: 'url',
  url: '',
  file: null,
  isOwnSchedule: false,
};
