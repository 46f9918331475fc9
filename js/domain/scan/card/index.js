export {findCard} from './FindCard';
