import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {MarkerEditor} from '../../components/measurement/MarkerEditor/MarkerEditor';
import {MarkerPath, markerWeight, PupilMarkers} from '../../components/measurement/Markers';
import {useLanguage} from '../../components/order/useLanguage';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {BOTTOMS, bottomLine, frameRegionOf, guessBottoms, judgeMarkers} from '../../domain/fitting/LensBottoms';
import {describeHeights} from '../../domain/frame/FrameText';
import {movedPoint, nudgePx, PUPILS} from '../../domain/optics/MarkerEdits';
import {type} from '../../theme';
import {useSaveHeights} from './useSaveHeights';

const LOUPE_IN_IRISES = 1.6;
/** A lens's bottom is found to a few tenths of a millimetre, and starts far from its place. */
const BOTTOM_STEPS = 3;

/** What to do next, what is wrong, or the heights. */
function statusOf({heights, problem, next}, labelOf, language) {
  const {t, format} = language;
  if (heights) {
    return `${describeHeights(heights, language)}\n${t('pd.plusMinus', {error: format.unbrokenMm(heights.errorMm)})}`;
  }
  if (next) {
    return next === BOTTOMS[0] ? t('fitting.bottomHint') : t('markers.place', {marker: labelOf(next)});
  }
  return problem === 'stray' ? t('markers.stray') : t('fitting.checkLines');
}

/** The photo with the frame on, where the user sets the bottom of each lens under the loupe. */
export function HeightsReview({capture, order, onRetake}) {
  const language = useLanguage();
  const {t} = language;
  const [edits, setEdits] = useState({});
  const [active, setActive] = useState(BOTTOMS[0]);
  const isEdited = Object.keys(edits).length > 0;
  const {save, saving, dialog} = useSaveHeights(order, isEdited);
  const markers = {...capture, ...guessBottoms(capture), ...edits};
  const outcome = judgeMarkers(capture, edits, order);
  const region = frameRegionOf(capture);
  const labelOf = (name) => (BOTTOMS.includes(name) ? t(`fitting.tool.${name}`) : t(`markers.tool.${name}`));

  // Until the first line is set, the status says how.
  const bottomHint = outcome.next === BOTTOMS[0] ? null : t('fitting.bottomHint');
  const hintOf = (name) => (PUPILS.includes(name) ? t('markers.pupilHint') : bottomHint);

  const tools = [...BOTTOMS, ...PUPILS].map((name) => ({
    name,
    motion: 'free',
    label: labelOf(name),
    hint: hintOf(name),
    focus: markers[name],
    step: BOTTOMS.includes(name) ? BOTTOM_STEPS * nudgePx({irisPx: capture.irisPx}) : nudgePx(capture),
    change: (by) => setEdits({...edits, [name]: movedPoint(markers[name], by, region)}),
  }));
  const draw = (zoom) => {
    const weight = markerWeight(capture) / zoom;
    return (
      <>
        <PupilMarkers markers={{...markers, noseBridge: null}} active={active} weight={weight} />
        {BOTTOMS.map((name) => (
          <MarkerPath key={name} d={bottomLine(markers, name)} weight={weight} active={name === active} />
        ))}
      </>
    );
  };
  const footer = (
    <ButtonRow>
      <PillButton
        kind="secondary"
        label={t('result.retake')}
        disabled={saving}
        onPress={onRetake}
        testID="fitting.review.retake"
      />
      <PillButton
        icon="check"
        label={t('common.save')}
        busy={saving}
        disabled={!outcome.heights}
        onPress={() => save(outcome.heights)}
        testID="fitting.review.save"
      />
    </ButtonRow>
  );
  return (
    <Screen title={t('fitting.title')} footer={footer} testID="fitting.review">
      <Txt
        role="status"
        bold
        center
        color={outcome.heights || outcome.next ? 'text' : 'danger'}
        style={styles.status}
        testID="fitting.status">
        {statusOf(outcome, labelOf, language)}
      </Txt>
      <MarkerEditor
        open
        photo={capture.photo}
        label={t('pd.photo')}
        region={region}
        loupePx={capture.irisPx * LOUPE_IN_IRISES}
        tools={tools}
        grips={tools.map((tool) => ({name: tool.name, at: tool.focus, tool}))}
        active={active}
        onActivate={setActive}
        renderMarkers={draw}
        onReset={isEdited ? () => setEdits({}) : undefined}
        testID="fitting.markers"
      />
      {dialog}
    </Screen>
  );
}

// Room for the usual status, so that the nudge buttons keep their place under a tapping finger.
const styles = StyleSheet.create({status: {minHeight: 2 * type.body.lineHeight}});
