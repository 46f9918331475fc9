import {AVERAGE_IRIS_MM} from './Pd';

/**
 * The ways to know an iris's width. `error` is one standard deviation as a share of the PD, for a record that holds no
 * `scaleError` of its own. Only a card from format 1 lacks one, and that finder could take print for the card's edge.
 */
export const SCALE_METHODS = {
  average: {own: false, error: 0.42 / AVERAGE_IRIS_MM},
  knownPd: {own: true, error: 0.009},
  card: {own: true, error: 0.025, redoWithoutError: true},
  depth: {own: true, error: 0.008},
};

export const OWN_SCALE_METHODS = Object.keys(SCALE_METHODS).filter((method) => SCALE_METHODS[method].own);

export const needsRedoing = ({method, scaleError}) => Boolean(SCALE_METHODS[method].redoWithoutError && !scaleError);
