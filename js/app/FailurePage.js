import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EmptyState} from '../components/ui/EmptyState';
import {PillButton} from '../components/ui/PillButton';
import {size} from '../theme';

/** A whole page for a failure outside the navigator, with a way on. Any children come first, as better ways. */
export function FailurePage({title, text, actionLabel, onAction, children, testID}) {
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={styles.page}>
        <EmptyState icon="alert-circle-outline" title={title} text={text} testID={`${testID}.title`}>
          {children}
          <PillButton
            kind={children ? 'link' : 'primary'}
            label={actionLabel}
            onPress={onAction}
            testID={`${testID}.retry`}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  page: {flexGrow: 1, width: '100%', maxWidth: size.page, alignSelf: 'center'},
});
