import {useSelector} from 'react-redux';
import {selectActiveProfile, selectProfileById} from '../state';

/** The profile with this id; the active one when there is no id, or that profile was deleted. */
export const useProfile = (id) => useSelector((state) => selectProfileById(state, id) ?? selectActiveProfile(state));
