import deburr from 'lodash/deburr';

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('$', 's');
}

/**
 * Splits `name` into the text before, in and after the first match of `query`,
 * ignoring case and accents. An alias or a typo has no match to mark.
 */
export function splitAtMatch(
  name: string,
  query: string,
): [before: string, match: string, after: string] {
  const characters = [...name];
  // A character may expand ("ß" is "ss"), so each result keeps its source index.
  const parts = characters.map(normalizeText);
  const sourceIndexes = parts.flatMap((part, index) =>
    Array<number>(part.length).fill(index),
  );
  const normalizedQuery = normalizeText(query);
  const position = parts.join('').indexOf(normalizedQuery);
  if (position < 0 || normalizedQuery === '') {
    return [name, '', ''];
  }
  const start = sourceIndexes[position];
  const end = sourceIndexes[position + normalizedQuery.length - 1] + 1;
  return [
    characters.slice(0, start).join(''),
    characters.slice(start, end).join(''),
    characters.slice(end).join(''),
  ];
}
