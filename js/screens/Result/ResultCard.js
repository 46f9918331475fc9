import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GazeChoice} from '../../components/measurement/GazeChoice';
import {MarkerProblem} from '../../components/measurement/MarkerEditor/MarkerProblem';
import {PdSummary} from '../../components/measurement/PdSummary';
import {RemedyButton} from '../../components/order/RemedyButton';
import {WhoIsMeasured} from '../../components/profile/WhoIsMeasured';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {space} from '../../theme';

/** Whose PD it is, and then its value and error, or what stands in the way of one. */
export function ResultCard({capture, edits, draft, isOutOfRange, gaze, onGaze, showsGaze, profile, onProfile}) {
  const {t} = useTranslation();
  return (
    <Panel style={styles.card} testID="result.card">
      <WhoIsMeasured profileId={profile.id} onChange={onProfile} testID="result.profile" />
      {draft ? (
        <PdSummary measurement={draft} profile={profile} onGaze={showsGaze ? onGaze : null} testID="result" />
      ) : (
        <>
          <MarkerProblem capture={capture} edits={edits} testID="result" />
          {isOutOfRange ? <Notice tone="danger" text={t('common.unreliable')} testID="result.unreliable" /> : null}
          {/* A small child's PD can lie below what a scan may read. */}
          {isOutOfRange ? (
            <RemedyButton kind="link" remedy="typedPd" profileId={profile.id} testID="result.typePd" />
          ) : null}
          <GazeChoice value={gaze} onChange={onGaze} testID="result.gaze" />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({card: {gap: space.xs, padding: space.md, paddingTop: 0}});
