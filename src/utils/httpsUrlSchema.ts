import {z} from 'zod';

// React Native's `URL` accepts malformed input, so `z.url()` cannot be used.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#.]+(\.[^\s/?#.]+)+([/?#]\S*)?$/i;
/** Starts with a host name: no scheme, and not an email address. */
const BARE_URL_PATTERN = /^[^:@/]+(\/|$)/;

/** People often type or paste a link without its scheme. */
function addMissingScheme(url: string): string {
  return BARE_URL_PATTERN.test(url) ? `https://${url}` : url;
}

export const httpsUrlSchema = z
  .string()
  .trim()
  .overwrite(addMissingScheme)
  .regex(HTTPS_URL_PATTERN, 'Enter a full link that starts with https://');
