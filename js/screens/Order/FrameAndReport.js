import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {NONE} from '../../components/order/Picker';
import {useLanguage} from '../../components/order/useLanguage';
import {Row} from '../../components/ui/Row';
import {asTyped} from '../../domain/text/Bidi';
import {frameLines} from '../../domain/wording/ShareText';

/** The frame, with what has been chosen for it, and the PDF that carries the whole order. */
export function FrameAndReport({order}) {
  const language = useLanguage();
  const {t, direction} = language;
  const navigation = useNavigation();
  const {profile, lenses} = order;
  const open = (route) => navigation.navigate(route, {profileId: profile.id, prescriptionId: (lenses ?? NONE).id});
  return (
    <View>
      {lenses?.kind === 'contacts' ? null : (
        <Row
          icon="ruler"
          label={t('frame.title')}
          detail={asTyped(frameLines(order, language).join('\n'), direction)}
          onPress={() => open('frame')}
          testID="order.frame"
        />
      )}
      <Row
        icon="file-document-outline"
        label={t('report.title')}
        onPress={() => open('report')}
        testID="order.report"
      />
    </View>
  );
}
