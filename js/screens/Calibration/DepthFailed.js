import {useTranslation} from 'react-i18next';
import {FaceDiagram} from '../../components/measurement/FaceDiagram';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {CardSteps} from './CardSteps';

/** Leads from the depth camera to the card. The sweep starts by itself, so the user must first have time to fetch one. */
export function DepthFailed({onContinue}) {
  const {t} = useTranslation();
  const footer = <PillButton label={t('calibration.scanCard')} onPress={onContinue} testID="review.useCard" />;
  return (
    <Screen title={t('calibration.title')} footer={footer}>
      <Notice tone="warning" text={t('calibration.depthFailed')} testID="review.depthFailed" />
      <FaceDiagram withCard />
      <CardSteps />
    </Screen>
  );
}
