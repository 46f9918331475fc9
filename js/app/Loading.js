import {ActivityIndicator, StyleSheet} from 'react-native';
import app from '../../app.json';
import {colors} from '../theme';

/** A page-sized spinner. It may show before any language is loaded, so its label is the app's name. */
export function Loading() {
  return <ActivityIndicator size="large" color={colors.primary} aria-label={app.displayName} style={styles.fill} />;
}

const styles = StyleSheet.create({fill: {flex: 1}});
