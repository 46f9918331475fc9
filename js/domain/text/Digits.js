// The code point of zero in each script: Arabic, Persian, the Indic scripts, Thai, Lao, Burmese, Khmer, full width.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040, 0x17e0, 0xff10,
];
const ASCII = new Map(
  ZEROS.flatMap((zero) => [...'0123456789'].map((digit, value) => [String.fromCharCode(zero + value), digit])),
);

/** Those digits, as the inside of a character class. */
const OTHER_DIGITS = ZEROS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join('');
const DIGITS = new RegExp(`[${OTHER_DIGITS}]`, 'g');

const asciiDigitOf = (character) => ASCII.get(character);

/** One digit in all those scripts. */
export const otherFormsOf = (digit) => ZEROS.map((zero) => String.fromCharCode(zero + Number(digit))).join('');

export const toAsciiDigits = (text) => text.replace(DIGITS, asciiDigitOf);

/** A typed number with ASCII digits, signs and spaces, a point for its decimal mark, and no invisible marks. */
export const toAsciiNumberText = (text) =>
  toAsciiDigits(text)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/[,\u060c\u066b\u3002]/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
