// Gathers the words of a prescription from every translation into json/paperWords.json, so that the paste reader knows
// them without loading the languages. Run: node tools/locales/paperWords.js
const fs = require('fs');
const path = require('path');

const JSON_FOLDER = path.join(__dirname, '../../json');
const LOCALES = path.join(JSON_FOLDER, 'locales');

const columnKeys = (field) => [`prescription.column.${field}`, `prescription.columnName.${field}`];

/** For each meaning in the reader's vocabulary, the strings that say it. */
const KEYS = {
  eye: {rightEye: ['prescription.eye.rightEye'], leftEye: ['prescription.eye.leftEye']},
  label: {
    sph: [...columnKeys('sph'), ...columnKeys('power')],
    cyl: columnKeys('cyl'),
    axis: columnKeys('axis'),
    add: columnKeys('add'),
    intermediateAdd: ['prescription.columnName.intermediateAdd'],
    prism: ['prescription.columnName.horizontalPrism', 'prescription.columnName.verticalPrism'],
    baseCurve: ['prescription.columnName.baseCurve'],
    diameter: ['prescription.columnName.diameter'],
    vertexMm: ['prescription.columnName.vertexMm'],
    pd: ['pd.title'],
  },
  section: {
    far: ['pd.far', 'prescription.purposes.distance'],
    near: ['pd.near', 'prescription.purposes.reading'],
    middle: ['prescription.purposes.computer'],
  },
  base: Object.fromEntries(['in', 'out', 'up', 'down'].map((way) => [way, [`prescription.base.${way}`]])),
  kind: {glasses: ['prescription.kind.glasses'], contacts: ['prescription.kind.contacts']},
  date: {issueDate: ['prescription.issueDate'], expiryDate: ['prescription.expiryDate']},
};

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function paperWords() {
  const languages = fs.readdirSync(LOCALES).map((name) => JSON.parse(fs.readFileSync(path.join(LOCALES, name))));
  const wordsAt = (key) =>
    languages
      .map((strings) => key.split('.').reduce((part, name) => part[name], strings))
      // "Rechts (OD)" gives "Rechts", and "Nah-PD" gives "Nah".
      .map((text) => text.replace(/ ?[(（].*|\.$|\u200f|[ -]?\b(?:PD|DP|EP)\b ?|(?<=用)瞳距/g, ''));
  return mapValues(KEYS, (meanings) =>
    mapValues(meanings, (keys) => [...new Set(keys.flatMap(wordsAt))].sort().join(', ')),
  );
}

if (require.main === module) {
  fs.writeFileSync(path.join(JSON_FOLDER, 'paperWords.json'), `${JSON.stringify(paperWords(), null, 2)}\n`);
}

module.exports = {paperWords};
