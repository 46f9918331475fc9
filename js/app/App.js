import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Direction} from '../components/ui/Direction';
import {DoubleTapGuard} from '../components/ui/DoubleTapGuard';
import {useDirection} from '../i18n';
import {pageLanguageProps} from '../platform/Locale';
import {ErrorBoundary} from './ErrorBoundary';
import {Shell} from './Shell';
import {StoreGate} from './StoreGate';
import {colors} from '../theme';

export function App() {
  const {i18n} = useTranslation();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <Direction value={useDirection()} {...pageLanguageProps(i18n.language)} style={styles.fill} testID="app">
          <StoreGate>
            <ErrorBoundary>
              <Shell />
            </ErrorBoundary>
          </StoreGate>
          <DoubleTapGuard />
        </Direction>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, backgroundColor: colors.page}});
