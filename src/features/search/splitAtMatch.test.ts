import {splitAtMatch} from './splitAtMatch';

test.each([
  ['Nomad Ilse', 'MAD', ['No', 'mad', ' Ilse']],
  ['Røza', 'roza', ['', 'Røza', '']],
  ['Łukasz', 'luk', ['', 'Łuk', 'asz']],
  ['Straße Eins', 'eins', ['Straße ', 'Eins', '']],
  ['A$AP', 'asap', ['', 'A$AP', '']],
  ['Madra', 'mdra', ['Madra', '', '']],
])('"%s" splits at the match of "%s"', (name, query, expectedParts) => {
  expect(splitAtMatch(name, query)).toEqual(expectedParts);
});
