import {pdFromSweep} from './PdFromSweep';

export const scaleFromSweep = (sweep, corners) => pdFromSweep(sweep, {corners});
