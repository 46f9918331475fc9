import {useTranslation} from 'react-i18next';
import {IconLine} from '../../components/ui/IconLine';

const ICONS = {hold: 'credit-card-outline', sweep: 'arrow-expand-horizontal'};

export function CardSteps() {
  const {t} = useTranslation();
  return Object.entries(ICONS).map(([name, icon]) => (
    <IconLine key={name} icon={icon} text={t(`calibration.cardStep.${name}`)} />
  ));
}
