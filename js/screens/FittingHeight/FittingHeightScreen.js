import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FrameDrawing} from '../../components/frame/FrameDrawing';
import {ShallowNotice} from '../../components/frame/ShallowNotice';
import {useFrameOrder} from '../../components/frame/useFrameOrder';
import {AdviceButton} from '../../components/order/AdviceButton';
import {useLanguage} from '../../components/order/useLanguage';
import {Direction} from '../../components/ui/Direction';
import {Field} from '../../components/ui/Field';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {heightLimitsIn, heightsProblem} from '../../domain/fitting/FittingHeight';
import {fittingHeightsOf} from '../../domain/fitting/KeptHeights';
import {adviseOnFrame, bySide, lensHeightOf, SIDES} from '../../domain/frame/FrameAdvice';
import {describeHeightError} from '../../domain/frame/FrameText';
import {readLength} from '../../domain/frame/Marking';
import {space} from '../../theme';
import {useSaveHeights} from './useSaveHeights';

/** Where a pupil usually sits, as a share of the lens's height, for the picture that explains the measure. */
const USUAL_HEIGHT_SHARE = 0.58;

function Picture({order, heights}) {
  const {eyePds, sizes} = adviseOnFrame(order, null);
  const frame = order.lenses.frame ?? sizes.example;
  const usualMm = USUAL_HEIGHT_SHARE * lensHeightOf(frame);
  return <FrameDrawing frame={frame} eyePds={eyePds} heights={heights ?? {rightMm: usualMm, leftMm: usualMm}} />;
}

/** `texts` are null until a box is changed, and again once other heights are stored, such as measured ones. */
function useTypedHeights({fittingHeights}) {
  const [typed, setTyped] = useState(null);
  return [typed?.over === fittingHeights ? typed.texts : null, (texts) => setTyped({texts, over: fittingHeights})];
}

/** Each eye's height to type in, and the way to measure it. Saving empty boxes removes them. */
function HeightsForm({order, onMeasure, onDone}) {
  const language = useLanguage();
  const {t, format} = language;
  const {lenses, pd, profile} = order;
  const [hasTried, setTried] = useState(false);
  const [typed, onType] = useTypedHeights(lenses);
  const {save, saving, dialog} = useSaveHeights(order, typed !== null);
  const kept = fittingHeightsOf(lenses);
  const texts = typed ?? bySide((side) => (kept ? format.number(kept[`${side}Mm`]) : ''));
  const limits = heightLimitsIn(lenses.frame);
  const values = bySide((side) => readLength(texts[side], limits));
  const isEmpty = SIDES.every((side) => texts[side].trim() === '');
  const heights = values.right && values.left ? {rightMm: values.right, leftMm: values.left} : null;
  const isUneven = heights !== null && heightsProblem(heights, lenses.frame) === 'uneven';

  const check = () => {
    setTried(true);
    if (isEmpty || (heights && !isUneven)) {
      save(heights && {source: 'typed', ...heights, errorMm: null});
    }
  };
  const measure = {icon: 'camera-outline', label: t('fitting.measure'), onPress: onMeasure, testID: 'fitting.measure'};
  const finish = typed
    ? {icon: 'check', label: t('common.save'), busy: saving, onPress: check, testID: 'fitting.save'}
    : {icon: 'check', label: t('measure.status.done'), onPress: onDone, testID: 'fitting.done'};
  const measuringLeads = pd && !typed && !kept;
  const footer = <PillButton {...(measuringLeads ? measure : finish)} />;
  return (
    <Screen title={t('fitting.title')} footer={footer} testID="fitting.screen">
      {pd ? <Picture order={order} heights={heights} /> : null}
      <Txt>{t('fitting.what')}</Txt>
      <Direction style={styles.boxes}>
        {SIDES.map((side) => (
          <View key={side} style={styles.box}>
            <Field
              label={t(`prescription.eye.${side}Eye`)}
              placeholder={t('common.mm', {value: ''}).trim()}
              inputMode="decimal"
              value={texts[side]}
              onChangeText={(text) => onType({...texts, [side]: text})}
              error={hasTried && !isEmpty && !values[side] ? t('frame.lengthWrong', limits) : null}
              testID={`fitting.${side}`}
            />
          </View>
        ))}
      </Direction>
      {hasTried && isUneven ? <Notice tone="danger" text={t('fitting.uneven')} testID="fitting.uneven" /> : null}
      {kept?.errorMm && !typed ? <Txt testID="fitting.error">{describeHeightError(kept, language)}</Txt> : null}
      <ShallowNotice order={order} heights={heights} testID="fitting.shallow" />
      <Txt variant="small" color="secondary">
        {t('fitting.shops')}
      </Txt>
      {pd && !measuringLeads ? <PillButton kind="link" {...measure} /> : null}
      {pd ? null : (
        <Notice text={t('order.noPd')} testID="fitting.noPd">
          <AdviceButton advice="measure" profileId={profile.id} kind="secondary" testID="fitting.measurePd" />
        </Notice>
      )}
      {dialog}
    </Screen>
  );
}

export function FittingHeightScreen({navigation, route}) {
  const order = useFrameOrder(route.params);
  // Another tab may have deleted the prescription.
  return order.lenses ? (
    <HeightsForm
      order={order}
      onMeasure={() => navigation.navigate('fittingScan', route.params)}
      onDone={navigation.goBack}
    />
  ) : (
    <Screen />
  );
}

const styles = StyleSheet.create({boxes: {flexDirection: 'row', gap: space.md}, box: {flex: 1, minWidth: 0}});
