import {withNewFields} from './NewFields';

/** Each field that format 3 added, with the value that an older record takes. It is the schema's default too. */
export const NEW_FIELDS = {
  profile: {},

  calibration: {},

  scan: {
    totalFrom: 'iris',
    solvedErrorMm: null,
    gazeAnswered: false,
    fitError: null,
    markedWrong: false,
  },

  typedPd: {
    markedWrong: false,
  },

  prescription: {
    replacesId: null,
    chosenGlasses: null,
    frame: null,
    lensIndex: null,
    fittingHeights: null,
  },

  eye: {},
};

export const toVersion3 = (old) => withNewFields(old, NEW_FIELDS);
