export {findCard} from './FindCard';
export {trackCard} from './TrackCard';
