import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {FrameDrawing} from '../../components/frame/FrameDrawing';
import {ShallowNotice} from '../../components/frame/ShallowNotice';
import {useFrameOrder} from '../../components/frame/useFrameOrder';
import {AdviceButton} from '../../components/order/AdviceButton';
import {useLanguage} from '../../components/order/useLanguage';
import {Field} from '../../components/ui/Field';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Row} from '../../components/ui/Row';
import {Screen} from '../../components/ui/Screen';
import {showSaveError} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {fittingHeightsOf} from '../../domain/fitting/KeptHeights';
import {adviseOnFrame} from '../../domain/frame/FrameAdvice';
import {FRAME_LIMITS} from '../../domain/frame/FrameLimits';
import {describeHeights} from '../../domain/frame/FrameText';
import {markingOf} from '../../domain/frame/Marking';
import {asTyped} from '../../domain/text/Bidi';
import {saveOrderChoices} from '../../state';
import {space} from '../../theme';
import {LensTable} from './LensTable';
import {useTypedFrame} from './useTypedFrame';

const EXAMPLE = '52-18-140';
const TONES = {suits: 'success', tooWide: 'warning', tooNarrow: 'warning'};

function SizeField({fieldFor, hasFrame}) {
  const {t, direction} = useLanguage();
  const props = fieldFor('size', asTyped(t('frame.sizeWrong', {example: EXAMPLE}), direction));
  return (
    <View style={styles.field}>
      <Field
        {...props}
        label={t('frame.size')}
        placeholder={EXAMPLE}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      {hasFrame || props.error ? null : (
        <Txt variant="small" color="secondary">
          {t('frame.sizeHint')}
        </Txt>
      )}
    </View>
  );
}

/** Whether the frame suits, and unless it does, the sizes that would. */
function Fit({advice: {fit, sizes}}) {
  const {t, format, direction} = useLanguage();
  const lookFor = t('frame.lookFor', {
    min: sizes.minMm,
    max: format.unbrokenMm(sizes.maxMm, 0),
    // A word joiner keeps the size on one line.
    example: markingOf(sizes.example).replace('-', '-\u2060'),
  });
  const text = [fit && t(`frame.fit.${fit}`), fit !== 'suits' && lookFor].filter(Boolean).join(' ');
  return <Notice tone={TONES[fit]} text={asTyped(text, direction)} testID="frame.verdict" />;
}

/** A frame against a person's PD and powers. What is typed or chosen is kept with the prescription at once. */
export function FrameScreen({navigation, route}) {
  const language = useLanguage();
  const {t} = language;
  const dispatch = useDispatch();
  const order = useFrameOrder(route.params);
  const {profile, lenses} = order;
  const [hasFailed, setFailed] = useState(false);
  const keep = (changes) =>
    lenses &&
    dispatch(saveOrderChoices(lenses.id, changes)).then(
      () => setFailed(false),
      (error) => {
        setFailed(true);
        showSaveError(error);
      },
    );
  const {frame, fieldFor} = useTypedFrame(lenses?.frame, (typed) => keep({frame: typed}));
  const advice = adviseOnFrame(order, frame);
  const heights = lenses && fittingHeightsOf({...lenses, frame});

  const footer = hasFailed ? (
    <PillButton label={t('common.retry')} onPress={() => keep({frame})} testID="frame.retry" />
  ) : (
    <PillButton icon="check" label={t('measure.status.done')} onPress={navigation.goBack} testID="frame.done" />
  );
  return (
    <Screen title={t('frame.title')} footer={footer} testID="frame.screen">
      <SizeField fieldFor={fieldFor} hasFrame={frame !== null} />
      {advice ? (
        <>
          <FrameDrawing frame={frame ?? advice.sizes.example} eyePds={advice.eyePds} heights={heights} faint={!frame} />
          <Fit advice={advice} />
        </>
      ) : (
        <Notice text={t('order.noPd')} testID="frame.noPd">
          <AdviceButton advice="measure" profileId={profile.id} kind="secondary" testID="frame.measure" />
        </Notice>
      )}
      {order.pd?.sample ? <Notice tone="warning" text={t('pd.sample')} testID="frame.sample" /> : null}
      {advice?.offsets ? (
        <LensTable advice={advice} index={lenses?.lensIndex} onIndex={(lensIndex) => keep({lensIndex})} />
      ) : null}
      {order.hasPowers ? null : (
        <Txt color="secondary" testID="frame.noPowers">
          {t('frame.noPowers')}
        </Txt>
      )}
      {frame ? (
        <Field
          {...fieldFor('lensHeight', t('frame.lengthWrong', FRAME_LIMITS.lensHeightMm))}
          label={t('frame.lensHeightIfKnown')}
          inputMode="decimal"
        />
      ) : null}
      <ShallowNotice order={order} frame={frame} heights={heights} testID="frame.shallow" />
      {lenses ? (
        <Row
          icon="arrow-expand-vertical"
          label={t('fitting.title')}
          detail={heights ? describeHeights(heights, language) : t('fitting.none')}
          onPress={() => navigation.navigate('fittingHeight', {profileId: profile.id, prescriptionId: lenses.id})}
          testID="frame.fitting"
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({field: {gap: space.sm}});
