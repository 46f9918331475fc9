export {createRowText} from './RowText';
export {createSearch} from './Search';
export {dayShown, isPrescription, mergeNewestFirst} from './Timeline';
