import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AdviceButton} from '../../components/order/AdviceButton';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {PillButton} from '../../components/ui/PillButton';

// As the next step, the order sheet's button moves here from among the tiles.
const ONWARD = {
  addPrescription: {route: 'prescriptionEditor', params: {returnTo: 'home'}, label: 'vault.add', testID: 'home.next'},
  order: {route: 'order', label: 'home.order', testID: 'home.order'},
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
          testID={onward.testID}
        />
      ) : null}
      {onward || step === 'measure' ? null : (
        <AdviceButton advice={step} profileId={profileId} icon={null} testID="home.next" />
      )}
    </ButtonRow>
  );
}
