// An app that bundles without complaint, and has three faults that only a phone would meet. Nothing here calls them.
import {lacksExport} from './LacksExport';
import {callsPlainFunction} from './PlainFunction';

export const unused = () => [lacksExport, callsPlainFunction, require('./ThrowsOnLoad')];
