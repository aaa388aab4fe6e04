const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%.]+/g;
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 60;

export function buildFileName(title: string, extension: string): string {
  const characters = Array.from(title.replace(RESERVED_CHARACTERS, ' '));
  return `${characters.slice(0, MAX_NAME_LENGTH).join('').trim()}.${extension}`;
}
