import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (Array.isArray(value)) {
    return value.map(render).join('');
  }
  if (value instanceof Markup) {
    return value.source;
  }
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/** A template tag that escapes every value except the results of other `markup` templates. */
export const markup = (parts, ...values) =>
  new Markup(parts.reduce((source, part, index) => source + render(values[index - 1]) + part));
