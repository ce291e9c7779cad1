import { countCharacters, truncateText } from './text';

it.each([
  ['an emoji', '💧', 1],
  ['a decomposed accent', 'cafe\u0301', 4],
  ['padded text', ' 水漏れ\n', 3],
])('counts the characters of %s', (_name, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

it('truncates without splitting an emoji', () => {
  expect(truncateText('💧💧💧💧', 3)).toBe('💧💧…');
});
