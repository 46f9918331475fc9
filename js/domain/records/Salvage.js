export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Undefined for text that is not JSON. The parser's own error is dropped, since it quotes the user's text. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

// Every record starts so. No note can hold this text, since JSON escapes a note's quotation marks.
export const RECORD_START = '{"id":"';

function firstObjectIn(text) {
  for (let end = text.indexOf('}'); end >= 0; end = text.indexOf('}', end + 1)) {
    const record = parseJson(text.slice(0, end + 1));
    if (record) {
      return [record];
    }
  }
  return [];
}

/** The records that are still whole in the text of a damaged page. */
export function salvageRecords(text) {
  const pieces = typeof text === 'string' ? text.split(RECORD_START).slice(1) : [];
  return pieces.flatMap((piece) => firstObjectIn(RECORD_START + piece));
}
