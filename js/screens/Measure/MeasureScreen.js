import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectActiveProfile} from '../../state';
import {Scanner} from '../../components/scanner/Scanner';

export function MeasureScreen({navigation}) {
  const {t} = useTranslation();
  const profile = useSelector(selectActiveProfile);
  return (
    <Scanner
      mode="face"
      title={t('measure.title')}
      irisMm={profile.calibration?.irisMm}
      onCapture={(capture) => navigation.navigate('result', {capture})}
    />
  );
}
