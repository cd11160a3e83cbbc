import {chooseNameVariant} from './nameVariant';

const LINE_WIDTH = 280;

test.each([
  ['a short name keeps the largest variant', 'Madra Vey', 'displayLarge'],
  ['a long word selects a smaller variant', 'Underground1 X', 'display'],
  [
    'many short words select a smaller variant',
    'Ada Bo Cy Di Ed Flo Gus Hal',
    'display',
  ],
  [
    'a word that fits no variant selects title',
    'Wolfeschlegelsteinhausenberger',
    'title',
  ],
])('%s', (_, name, expectedVariant) => {
  expect(chooseNameVariant(name, 'displayLarge', LINE_WIDTH)).toBe(
    expectedVariant,
  );
});

test('the variant is never larger than maxVariant', () => {
  expect(chooseNameVariant('Nova', 'display', LINE_WIDTH)).toBe('display');
});
