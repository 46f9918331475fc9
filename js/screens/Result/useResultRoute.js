import {CommonActions} from '@react-navigation/native';
import {useProfile} from '../../hooks/useProfile';

/** Who the Result is for, and where it leads once saved. */
export function useResultRoute(navigation, {params: {profileId, returnTo}}) {
  const profile = useProfile(profileId);

  // Measure, which lies under the Result, is told too, so that Retake and Back keep the choice.
  const chooseProfile = (id) => {
    const measure = navigation.getState().routes.find(({name}) => name === 'measure');
    navigation.setParams({profileId: id});
    navigation.dispatch({...CommonActions.setParams({profileId: id}), source: measure.key});
  };
  const leaveSaved = () => {
    const {routes} = navigation.getState();
    if (routes.some(({name}) => name === returnTo)) {
      navigation.popTo(returnTo, undefined, {merge: true});
    } else {
      navigation.reset({index: 1, routes: [routes[0], {name: 'history'}]});
    }
  };
  return {profile, chooseProfile, leaveSaved};
}
