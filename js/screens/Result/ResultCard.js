import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GazeChoice} from '../../components/measurement/GazeChoice';
import {GlassesQuestion} from '../../components/measurement/GlassesQuestion';
import {PdSummary} from '../../components/measurement/PdSummary';
import {AdviceButton} from '../../components/order/AdviceButton';
import {WhoIsMeasured} from '../../components/profile/WhoIsMeasured';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {space} from '../../theme';
import {DraftRefusal} from './DraftRefusal';

/** What stands in the way of a value: a question, or a refusal with its way on. */
function Obstacle({draft, profile, gaze, onAnswer}) {
  const {t} = useTranslation();
  if (draft.refused === 'noPerson') {
    return <Notice tone="warning" text={t('result.personGone')} testID="result.personGone" />;
  }
  if (draft.refused === 'glassesUnsure') {
    return <GlassesQuestion onNoGlasses={() => onAnswer({saidNoGlasses: true})} testID="result.noGlasses" />;
  }
  return (
    <>
      <DraftRefusal draft={draft} />
      {/* A small child's PD can lie below what a scan may read. */}
      {draft.refused === 'outOfRange' ? (
        <AdviceButton kind="link" advice="typedPd" profileId={profile.id} testID="result.typePd" />
      ) : null}
      {gaze ? <GazeChoice value={gaze} onChange={(chosen) => onAnswer({gaze: chosen})} testID="result.gaze" /> : null}
    </>
  );
}

/** Whose PD it is, and then its value and error, or what stands in the way of one. */
export function ResultCard({onProfile, onPrecise, ...props}) {
  const {draft, profile} = props;
  return (
    <Panel style={[styles.card, draft.measurement && styles.withValue]} testID="result.card">
      <WhoIsMeasured profileId={profile?.id ?? null} onChange={onProfile} testID="result.profile" />
      {draft.measurement ? (
        <PdSummary measurement={draft.measurement} profile={profile} onPrecise={onPrecise} testID="result" />
      ) : (
        <Obstacle {...props} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.sm, padding: space.md, paddingTop: 0},
  withValue: {gap: 0, paddingBottom: 0},
});
