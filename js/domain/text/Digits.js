// The code point of zero in each script: Arabic, Persian, the Indic scripts, Thai, Lao, Burmese, Khmer, full width.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040, 0x17e0, 0xff10,
];
const DIGITS = new RegExp(
  `[${ZEROS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join('')}]`,
  'g',
);

export const toAsciiDigits = (text) =>
  text.replace(DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9));
  });

/** A typed number with ASCII digits, signs and spaces, a point for its decimal mark, and no invisible marks. */
export const toAsciiNumberText = (text) =>
  toAsciiDigits(text)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/[,\u060c\u066b\u3002]/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
