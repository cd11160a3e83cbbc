/** "950", "24.8k", "1.2M" */
export function formatCompactNumber(value: number): string {
  if (value < 1000) {
    return String(value);
  }
  const thousands = Math.round(value / 100) / 10;
  return thousands < 1000
    ? `${thousands}k`
    : `${Math.round(value / 100_000) / 10}M`;
}

/** "1 follower", "24.8k followers", with a no-break space. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatCompactNumber(count)}\u00A0${count === 1 ? singular : plural}`;
}

/** Joins the parts that have a value: "23:00 · Kesselwerk". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first character of each of the first `maxCount` words of `name`. */
export function getInitials(name: string, maxCount = 2): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, maxCount)
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase())
    .join('');
}
