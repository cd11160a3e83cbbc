import {z} from 'zod';

// React Native's `URL` accepts malformed input, so `z.url()` cannot be used.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#.]+(\.[^\s/?#.]+)+([/?#]\S*)?$/i;

export const httpsUrlSchema = z
  .string()
  .trim()
  .regex(HTTPS_URL_PATTERN, 'Enter a full link that starts with https://');
