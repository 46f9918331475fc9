export {createEyeTracker, findEyes} from './FindEyes';
