export {createSearch} from './Search';
export {isPrescription, mergeNewestFirst, timeOf} from './Timeline';
