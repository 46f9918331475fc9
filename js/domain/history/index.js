export {createRowText} from './RowText';
export {createSearch} from './HistorySearch';
export {dayShown, isPrescription, mergeNewestFirst} from './Timeline';
