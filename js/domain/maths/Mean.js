export {mean} from '../numbers/Numbers';
