import {z} from 'zod';
import type {ClaimCreate, UploadedMedia} from '../../api/generated';
import {httpsUrlSchema} from '../../utils/httpsUrlSchema';

export const MAX_NOTE_LENGTH = 500;

export const claimFormSchema = z
  .object({
    method: z.enum(['code', 'evidence']),
    evidenceUrl: z.string().trim(),
    evidence: z.custom<UploadedMedia | null>(),
    note: z.string().trim().max(MAX_NOTE_LENGTH),
  })
  .refine(
    ({method, evidenceUrl}) =>
      method !== 'code' || httpsUrlSchema.safeParse(evidenceUrl).success,
    {
      path: ['evidenceUrl'],
      message: 'Enter the https link of the page where you posted the code.',
    },
  )
  .refine(({method, evidence}) => method !== 'evidence' || evidence !== null, {
    path: ['evidence'],
    message: 'Add a photo or screenshot.',
  });

export type ClaimFormValues = z.infer<typeof claimFormSchema>;

export const EMPTY_CLAIM_FORM: ClaimFormValues = {
  method: 'code',
  evidenceUrl: '',
  evidence: null,
  note: '',
};

export function buildClaimRequest(
  djId: string,
  {method, evidenceUrl, evidence, note}: ClaimFormValues,
): ClaimCreate {
  return method === 'code'
    ? {djId, method, note, evidenceUrl: httpsUrlSchema.parse(evidenceUrl)}
    : {djId, method, note, evidenceMediaId: evidence?.id};
}
