import {weighedPd} from '../optics/CurrentPd';
import {buildOrder} from './Order';

export {describeVerdict} from '../wording/VerdictText';

export const pdVerdict = ({measurement, profile, today, ...records}) =>
  buildOrder({...records, profile, today, pd: weighedPd(measurement, [], profile, today)}).verdict;
