import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PrescriptionPicker} from '../../components/order/PrescriptionPicker';
import {RemedyButton} from '../../components/order/RemedyButton';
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
import {LensChoice} from './LensChoice';
import {LensPanel} from './LensPanel';
import {OrderVerdict} from './OrderVerdict';
import {PdPanel} from './PdPanel';
import {useOrder} from './useOrder';

const hasValues = ({hasPowers, pds}) => hasPowers || Boolean(pds);

/** A better PD leads while one is needed. */
function Actions({order}) {
  const language = useLanguage();
  const {t} = language;
  const {remedy, profile} = order;
  const share = () =>
    shareText(shareTextOf(order, language)).then(
      (outcome) => outcome === 'copied' && showToast(t('share.copied')),
      () => showToast(t('share.failed')),
    );
  return (
    <ButtonRow>
      {remedy ? <RemedyButton remedy={remedy} profileId={profile.id} testID="order.remedy" /> : null}
      <PillButton
        kind={remedy ? 'secondary' : 'primary'}
        icon={remedy ? undefined : 'share-variant-outline'}
        label={t('common.share')}
        disabled={!hasValues(order)}
        onPress={share}
        testID="order.share"
      />
    </ButtonRow>
  );
}

/** Leads to the editor, to type in the powers of a prescription that has none, or else to add a new one. */
function EditorButton({order: {profile, lenses, fault}, navigation}) {
  const {t} = useTranslation();
  const adds = !lenses || fault;
  const params = adds ? {profileId: profile.id} : {id: lenses.id};
  return (
    <PillButton
      kind="secondary"
      icon={adds ? 'plus' : 'pencil-outline'}
      label={adds ? t('vault.add') : t('order.typePowers')}
      onPress={() => navigation.navigate('prescriptionEditor', {...params, returnTo: 'order'})}
      testID="order.editor"
    />
  );
}

export function OrderScreen({navigation, route}) {
  const language = useLanguage();
  const {t} = language;
  const {order, prescriptions, prescription, options, changeOptions} = useOrder(route.params);
  const {profile, hasPowers, fault} = order;
  const editor = <EditorButton order={order} navigation={navigation} />;
  return (
    <Screen title={t('order.title')} footer={<Actions order={order} />} testID="order.screen">
      <View>
        <WhoIsMeasured
          profileId={profile.id}
          onChange={(profileId) => navigation.setParams({profileId, prescriptionId: null})}
          testID="order.profile"
        />
        {prescriptions.length > 0 ? (
          <PrescriptionPicker
            prescriptions={prescriptions}
            chosen={prescription}
            onChoose={(prescriptionId) => navigation.setParams({prescriptionId})}
            testID="order.prescription"
          />
        ) : null}
      </View>
      {fault ? (
        <Notice tone="danger" text={describeFault(order, language)} testID="order.fault">
          {editor}
        </Notice>
      ) : null}
      <LensChoice
        prescription={prescription}
        value={options.lensChoice}
        onChange={(lensChoice) => changeOptions({lensChoice})}
      />
      <OrderVerdict order={order} />
      {hasPowers || fault ? null : editor}
      {hasValues(order) ? (
        <Txt variant="small" color="secondary" center>
          {t('order.hint')}
        </Txt>
      ) : null}
      {hasPowers ? <LensPanel order={order} onOtherSign={(otherSign) => changeOptions({otherSign})} /> : null}
      {order.pds ? <PdPanel order={order} /> : null}
      <Txt variant="small" color="secondary" center>
        {t('common.disclaimer')}
      </Txt>
    </Screen>
  );
}
