// What a prescription can hold. The schema, the form, the details, the shared text and the report are built from these
// tables, in their order. A field has:
//   type     how it is typed and written: power, axis, prism, length (in mm), text or choice
//   kind     the one kind of prescription that has it, if not both
//   min, max, step; options   its limits
//   marks    other stored fields that are written in its cell, each with its options, or `false` for a flag
//   label, optionLabels   where its strings are, if its name is not `prescription.columnName.<field>`
//   example  a usual value, for the message under a cell that cannot be read

export const KINDS = ['glasses', 'contacts'];
export const EYES = ['rightEye', 'leftEye'];

/** Each eye's fields. The first four are the paper's `column`s, and the rest follow in the order that shops ask. */
export const EYE_FIELDS = {
  sph: {type: 'power', column: true, min: -20, max: 20, step: 0.25, marks: {balance: false}},
  cyl: {type: 'power', column: true, min: -10, max: 10},
  axis: {type: 'axis', column: true, min: 1, max: 180},
  // A contact lens's add can be a level in place of a number, and D or N names the lens's design.
  add: {
    type: 'power',
    column: true,
    min: 0.75,
    max: 4,
    marks: {addLevel: ['LOW', 'MID', 'HIGH'], addDesign: ['D', 'N']},
  },
  intermediateAdd: {type: 'power', kind: 'glasses', min: 0.25, max: 4},
  horizontalPrism: {type: 'prism', kind: 'glasses', min: 0.25, max: 10, marks: {horizontalBase: ['in', 'out']}},
  verticalPrism: {type: 'prism', kind: 'glasses', min: 0.25, max: 10, marks: {verticalBase: ['up', 'down']}},
  baseCurve: {type: 'length', kind: 'contacts', min: 6, max: 10.5, example: 8.6},
  diameter: {type: 'length', kind: 'contacts', min: 8, max: 24, example: 14.2},
  brand: {type: 'text', kind: 'contacts'},
};

/** The fields of the whole paper, besides its dates, photos and note. */
export const PAPER_FIELDS = {
  purpose: {
    type: 'choice',
    kind: 'glasses',
    options: ['distance', 'reading', 'computer', 'progressive'],
    label: 'prescription.purpose',
    optionLabels: 'prescription.purposes',
  },
  prescriber: {type: 'text', label: 'prescription.prescriber'},
  vertexMm: {type: 'length', kind: 'glasses', min: 5, max: 25, example: 12},
};

export const FIELDS = {...EYE_FIELDS, ...PAPER_FIELDS};
export const PURPOSES = PAPER_FIELDS.purpose.options;

/** The names of a table's fields that one kind of prescription has. */
export const fieldsOf = (table, kind) => Object.keys(table).filter((field) => (table[field].kind ?? kind) === kind);

/** `{storedName: make(description)}` for each field of a table and each of its marks. */
export const mapStored = (table, make) =>
  Object.fromEntries(
    Object.entries(table).flatMap(([field, description]) => [
      [field, make(description)],
      ...Object.entries(description.marks ?? {}).map(([mark, options]) => [
        mark,
        make(options ? {type: 'choice', options} : {type: 'flag'}),
      ]),
    ]),
  );

/** A table's stored fields with nothing recorded. */
export const blankOf = (table) => mapStored(table, ({type}) => (type === 'flag' ? false : null));
export const BLANK_EYE = blankOf(EYE_FIELDS);
