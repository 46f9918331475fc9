import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AdviceButton} from '../../components/order/AdviceButton';
import {PrescriptionPicker} from '../../components/order/PrescriptionPicker';
import {useLanguage} from '../../components/order/useLanguage';
import {WhoIsMeasured} from '../../components/profile/WhoIsMeasured';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {showToast} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {describeFault, shareTextOf} from '../../domain/wording/ShareText';
import {shareText} from '../../platform/Share';
import {GlassesChoice} from './GlassesChoice';
import {LensPanel} from './LensPanel';
import {FrameAndReport} from './FrameAndReport';
import {OrderVerdict} from './OrderVerdict';
import {PdPanel} from './PdPanel';
import {useOrder} from './useOrder';

const hasValues = ({hasPowers, pds}) => hasPowers || Boolean(pds);

/** Leads to the editor, to type in what a prescription lacks, or else to add a new one. */
function EditorButton({order: {profile, lenses, fault}, kind = 'secondary'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const adds = !lenses || fault;
  const params = adds ? {profileId: profile.id} : {id: lenses.id};
  return (
    <PillButton
      kind={kind}
      icon={adds ? 'plus' : 'pencil-outline'}
      label={adds ? t('vault.add') : t('order.typePowers')}
      onPress={() => navigation.navigate('prescriptionEditor', {...params, returnTo: 'order'})}
      testID="order.editor"
    />
  );
}

/** What the order still needs leads, and Share once it needs nothing. */
function Actions({order}) {
  const language = useLanguage();
  const {t} = language;
  const {advice, profile, fault} = order;
  const share = () =>
    shareText(shareTextOf(order, language)).then(
      (outcome) => outcome === 'copied' && showToast(t('share.copied')),
      () => showToast(t('share.failed')),
    );
  const needsEditor = fault || advice === 'editPrescription';
  const isReady = !needsEditor && !advice;
  return (
    <ButtonRow>
      {needsEditor ? <EditorButton order={order} kind="primary" /> : null}
      {advice && !needsEditor ? <AdviceButton advice={advice} profileId={profile.id} testID="order.remedy" /> : null}
      <PillButton
        kind={isReady ? 'primary' : 'secondary'}
        icon={isReady ? 'share-variant-outline' : undefined}
        label={t('common.share')}
        disabled={!hasValues(order)}
        onPress={share}
        testID="order.share"
      />
    </ButtonRow>
  );
}

export function OrderScreen({navigation, route}) {
  const language = useLanguage();
  const {t} = language;
  const {order, prescriptions, prescription, setOtherSign} = useOrder(route.params);
  const {profile, hasPowers, fault} = order;
  const verdict = <OrderVerdict order={order} />;
  return (
    <Screen title={t('order.title')} footer={<Actions order={order} />} testID="order.screen">
      <WhoIsMeasured
        profileId={profile.id}
        onChange={(profileId) => navigation.setParams({profileId, prescriptionId: null})}
        testID="order.profile"
      />
      {fault ? <Notice tone="danger" text={describeFault(order, language)} testID="order.fault" /> : null}
      <GlassesChoice prescription={prescription} value={order.glasses} />
      {order.pds ? <PdPanel order={order}>{verdict}</PdPanel> : verdict}
      {hasValues(order) ? (
        <Txt variant="small" color="secondary" center>
          {t('order.hint')}
        </Txt>
      ) : null}
      {prescriptions.length > 0 ? (
        <PrescriptionPicker
          prescriptions={prescriptions}
          chosen={prescription}
          onChoose={(prescriptionId) => navigation.setParams({prescriptionId})}
          testID="order.prescription"
        />
      ) : null}
      {hasPowers ? <LensPanel order={order} onOtherSign={setOtherSign} /> : null}
      {hasPowers || fault ? null : <EditorButton order={order} />}
      <FrameAndReport order={order} />
      <Txt variant="small" color="secondary" center>
        {t('common.disclaimer')}
      </Txt>
    </Screen>
  );
}
