import {useTranslation} from 'react-i18next';
import {Choice} from '../ui/Choice';

export function GazeChoice(props) {
  const {t} = useTranslation();
  const options = ['far', 'phone'].map((value) => ({value, label: t(`result.gaze.${value}`)}));
  return <Choice label={t('result.gazeQuestion')} options={options} {...props} />;
}
