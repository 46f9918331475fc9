export {findCard} from './FindCard';
export {SEARCH_FRAMES, trackCard} from './TrackCard';
