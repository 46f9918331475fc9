module.exports = {
  printWidth: 120,
  singleQuote: true,
  trailingComma: 'all',
  bracketSpacing: false,
  bracketSameLine: true,
  endOfLine: 'auto',
};
