// Hermes lacks these, and Node having them would hide their use.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter']) {
  delete Intl[name];
}

require('fast-check').configureGlobal({seed: 117});
