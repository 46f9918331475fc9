// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_CODE_POINTS = 55;

// Control and direction characters, and whatever a file system, a shell or a URL gives a meaning to.
// eslint-disable-next-line no-control-regex
const UNSAFE = /[\u0000-\u001f\u007f-\u009f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#$`;~]/g;

const isLoneSurrogate = (character) => /^[\ud800-\udfff]$/.test(character);

function clean(text) {
  const whole = Array.from(text.normalize('NFC')).filter((character) => !isLoneSurrogate(character));
  return Array.from(
    whole
      .join('')
      .replace(UNSAFE, ' ')
      .replace(/\.{2,}/g, ' '),
  );
}

/** "Report for an optician José 2027-01-06.pdf": readable in any script, and safe on every file system. `date` is YYYY-MM-DD. */
export function safeFileName({title, name = '', date, extension}) {
  const words = clean(`${title} ${name}`).slice(0, MAX_CODE_POINTS).join('');
  const stem = `${words} ${date}`.replace(/\s+/g, ' ').replace(/^[ .]+/, '');
  return `${stem}.${extension}`;
}
