import {useDispatch, useSelector} from 'react-redux';
import {showSaveError} from '../components/ui/Toasts';
import {selectSettings, updateSettings} from '../state';

/** One setting, and a function that stores a new value for it. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[name]);
  return [value, (next) => dispatch(updateSettings({[name]: next})).catch(showSaveError)];
}
