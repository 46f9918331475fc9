import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {lacksOwnScale} from '../../domain/optics/ScaleMethods';
import {space} from '../../theme';
import {PillButton} from '../ui/PillButton';
import {Txt} from '../ui/Txt';

/** Leads to measuring this person's own scale, and says what that takes while they have none. */
export function ImproveButton({profile, kind = 'secondary', explained = lacksOwnScale(profile), testID}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.offer}>
      <PillButton
        kind={kind}
        icon="target"
        label={t('calibration.title')}
        onPress={() => navigation.navigate('calibration', {profileId: profile.id})}
        testID={`${testID}.improve`}
      />
      {explained ? (
        <Txt variant="small" color="secondary" center testID={`${testID}.improveWhy`}>
          {t('result.improveWhy')}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({offer: {gap: space.xs}});
