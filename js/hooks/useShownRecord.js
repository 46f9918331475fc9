import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

/** A navigation action that takes screens out of the stack, wherever they are in it. */
export const closeScreens = (isClosed) => (state) => {
  const routes = state.routes.filter((route) => !isClosed(route));
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};

/**
 * The record that the route's `id` names, by `selectById`. Once it is deleted, here or on a screen above, this screen
 * leaves the stack and shows it meanwhile.
 */
export function useShownRecord(selectById) {
  const navigation = useNavigation();
  const {key, params} = useRoute();
  const saved = useSelector((state) => selectById(state, params.id));
  const [last, setLast] = useState(saved);
  if (saved && saved !== last) {
    setLast(saved);
  }
  const isDeleted = !saved && last?.id === params.id;
  useEffect(() => {
    if (isDeleted) {
      navigation.dispatch(closeScreens((route) => route.key === key));
    }
  }, [isDeleted, navigation, key]);
  return {record: isDeleted ? last : saved, isDeleted};
}
