import { createFileName } from './fileNames';

it.each([
  ['B/12 #3', 'B-12 3.pdf'],
  ['../../etc', '- -etc.pdf'],
  ['Église 4 🏠 100%', 'Église 4 100.pdf'],
])('turns "%s" into "%s"', (baseName, expected) => {
  expect(createFileName(baseName, 'pdf')).toBe(expected);
});

it('keeps a long name within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('𠮷'.repeat(300), 'pdf'))).toBeLessThanOrEqual(255);
});
