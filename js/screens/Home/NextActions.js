import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RemedyButton} from '../../components/order/RemedyButton';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {PillButton} from '../../components/ui/PillButton';

const ONWARD = {
  addPrescription: {route: 'prescriptionEditor', params: {returnTo: 'home'}, label: 'vault.add'},
  order: {route: 'order', label: 'home.order'},
};

/** Home's footer: the one thing to do next, filled, and Measure, which is always there. */
export function NextActions({step, profileId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const onward = ONWARD[step];
  return (
    <ButtonRow>
      <PillButton
        kind={step === 'measure' ? 'primary' : 'secondary'}
        icon={step === 'measure' ? 'face-recognition' : null}
        label={t('home.measure')}
        onPress={() => navigation.navigate('measure')}
        testID="home.measure"
      />
      {onward ? (
        <PillButton
          label={t(onward.label)}
          onPress={() => navigation.navigate(onward.route, onward.params)}
          testID="home.next"
        />
      ) : null}
      {onward || step === 'measure' ? null : (
        <RemedyButton remedy={step} profileId={profileId} icon={null} testID="home.next" />
      )}
    </ButtonRow>
  );
}
