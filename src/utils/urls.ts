/** "https://www.example.com/dates/" gives "example.com/dates". */
export function formatUrl(url: string): string {
  return url.replace(/^https:\/\/(www\.)?|\/$/g, '');
}
