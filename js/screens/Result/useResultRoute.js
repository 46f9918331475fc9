import {CommonActions} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectProfileById} from '../../state';

/** Who the Result is for, which is nobody once that profile is deleted, and where it leads. */
export function useResultRoute(navigation, {key, params: {profileId, returnTo}}) {
  const profile = useSelector((state) => selectProfileById(state, profileId));

  // The scan, which lies under the Result, is told too, so that Retake and Back keep the choice.
  const chooseProfile = (id) => {
    const {routes} = navigation.getState();
    const scan = routes[routes.findIndex((route) => route.key === key) - 1];
    navigation.setParams({profileId: id});
    navigation.dispatch({...CommonActions.setParams({profileId: id}), source: scan.key});
  };
  const measurePrecisely = (note) => navigation.navigate('calibration', {profileId, returnTo, note});
  const leaveSaved = () => {
    const {routes} = navigation.getState();
    if (routes.some(({name}) => name === returnTo)) {
      navigation.popTo(returnTo, undefined, {merge: true});
    } else {
      navigation.reset({index: 1, routes: [routes[0], {name: 'history'}]});
    }
  };
  return {profile, chooseProfile, measurePrecisely, leaveSaved};
}
