/** In descending size, with the average width of a character in points. */
const NAME_VARIANTS = [
  {variant: 'displayLarge', characterWidth: 25},
  {variant: 'display', characterWidth: 19},
  {variant: 'title', characterWidth: 12},
] as const;
const MAX_LINE_COUNT = 2;

export type NameVariant = (typeof NAME_VARIANTS)[number]['variant'];

/**
 * Returns the largest variant, up to `maxVariant`, in which `name` takes at most
 * two lines of `lineWidth` points and no word breaks; `title` if there is none.
 */
export function chooseNameVariant(
  name: string,
  maxVariant: NameVariant,
  lineWidth: number,
): NameVariant {
  const wordLengths = name.split(/\s+/).map(word => word.length);
  const lineLength = Math.max(...wordLengths, name.length / MAX_LINE_COUNT);
  const startIndex = NAME_VARIANTS.findIndex(
    ({variant}) => variant === maxVariant,
  );
  const match = NAME_VARIANTS.slice(startIndex).find(
    ({characterWidth}) => lineLength * characterWidth <= lineWidth,
  );
  return match?.variant ?? 'title';
}
