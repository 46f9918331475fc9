import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectProfiles} from '../../state';
import {Choice} from '../ui/Choice';

export function ProfileChoice(props) {
  const {t} = useTranslation();
  const options = useSelector(selectProfiles).map(({id, name}) => ({value: id, label: name}));
  return <Choice label={t('common.profile')} options={options} {...props} />;
}
