import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

// Advance widths of bold Inter with tabular digits, in em. The first matching pattern applies.
const CHARACTER_WIDTHS = [
  { pattern: /[\s.,:'ijlI]/, width: 0.29 },
  { pattern: /[frt]/, width: 0.4 },
  { pattern: /[%mwMW—\u2E80-\uFFFF]/, width: 1 },
  { pattern: /[a-z]/, width: 0.61 },
];
const DEFAULT_CHARACTER_WIDTH = 0.67;

const getCharacterWidth = memoize(
  (character: string) =>
    CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ??
    DEFAULT_CHARACTER_WIDTH,
);

/** Estimates the width of one line of `text`, for a layout that is needed before rendering. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(sumBy(Array.from(text), getCharacterWidth) * fontSize);
}

export function estimateMaxTextWidth(texts: string[], fontSize: number): number {
  return Math.max(0, ...texts.map((text) => estimateTextWidth(text, fontSize)));
}
