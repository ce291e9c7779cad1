// File systems allow 255 bytes, and a character takes up to four.
const MAX_BASE_NAME_LENGTH = 60;

/** Replaces whatever a file system or a file URI would not keep as text: `B/12 #3` becomes `B-12 3`. */
export function createFileName(baseName: string, extension: string): string {
  const safeName = baseName
    .replace(/[/\\:|]/g, '-')
    .replace(/[^\p{L}\p{M}\p{N} _-]/gu, ' ')
    .replace(/ +/g, ' ');
  return `${Array.from(safeName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim()}.${extension}`;
}
