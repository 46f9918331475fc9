import {find} from '../renderApp';

/** The number that a figure shows to a Premium user. */
export const shownMm = async (testID) => parseFloat((await find(testID)).children.join(''));
