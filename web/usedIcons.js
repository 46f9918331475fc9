const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const glyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const SOURCE = path.join(__dirname, '../js');

/**
 * For a webpack `loader`: the code point of each icon whose name stands in quotes in the app's source. So an icon's
 * name must be written out whole.
 */
exports.usedIcons = (loader) => {
  loader.addContextDependency(SOURCE);
  const quoted = readdirSync(SOURCE, {recursive: true})
    .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
    .flatMap((file) => readFileSync(path.join(SOURCE, file), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []);
  return Object.fromEntries(quoted.filter((name) => Object.hasOwn(glyphs, name)).map((name) => [name, glyphs[name]]));
};
