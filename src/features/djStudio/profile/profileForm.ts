import {z} from 'zod';

import type {DjUpdate, OwnDj} from '../../../api/generated';

export const MAX_BIO_LENGTH = 1000;
export const MAX_NAME_LENGTH = 80;
const MAX_ALIAS_COUNT = 20;

/** One alias per line, since an artist's name can contain any punctuation. */
function parseAliases(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

export const profileSchema = z
  .object({
    photo: z.object({id: z.string(), url: z.string().nullable()}).nullable(),
    bio: z.string(),
    genreIds: z.array(z.string()),
    aliases: z
      .string()
      .transform(parseAliases)
      .refine(
        aliases => aliases.length <= MAX_ALIAS_COUNT,
        `You can list up to ${MAX_ALIAS_COUNT} names.`,
      )
      .refine(
        aliases => aliases.every(alias => alias.length <= MAX_NAME_LENGTH),
        `A name can have up to ${MAX_NAME_LENGTH} characters.`,
      ),
  })
  .transform(({photo, ...values}): DjUpdate => ({
    ...values,
    photoMediaId: photo?.id ?? null,
  }));

export function getProfileValues(dj: OwnDj): z.input<typeof profileSchema> {
  return {
    photo: dj.photoMediaId
      ? {id: dj.photoMediaId, url: dj.photoThumbUrl}
      : null,
    bio: dj.bio,
    genreIds: dj.genreIds,
    aliases: dj.aliases.join('\n'),
  };
}
