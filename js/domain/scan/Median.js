export {median} from '../numbers/Numbers';
