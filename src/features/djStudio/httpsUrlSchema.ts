import {z} from 'zod';

/** React Native's `URL` accepts malformed input, which rules out `z.url()`. */
export const httpsUrlSchema = z
  .string()
  .trim()
  .regex(/^https:\/\/\S+$/i, 'Enter a full link that starts with https://');
