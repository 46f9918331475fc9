import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {PrescriptionSummary} from '../../components/prescription/PrescriptionSummary';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Icon} from '../../components/ui/Icon';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {showSaveError} from '../../components/ui/Toasts';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {useFormat} from '../../i18n';
import {replacePrescription} from '../../state';
import {space} from '../../theme';

function OldPrescription({old}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.old}>
      <PrescriptionSummary prescription={old} testID="renewal.old" />
      <Txt color="secondary">{t('vault.expiry', {date: format.date(old.expiryDate)})}</Txt>
    </View>
  );
}

/** Once the prescription `renewal.id` is saved, asks which of `renewal.candidates` it replaces. The likeliest is first. */
export function RenewalSheet({renewal: {id, candidates}, onDone}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [chosen, setChosen] = useState(candidates[0]);
  const [busy, setBusy] = useState(false);
  const hasChoice = candidates.length > 1;
  const replace = async () => {
    setBusy(true);
    await dispatch(replacePrescription(chosen.id, id)).then(onDone, showSaveError);
    setBusy(false);
  };
  const footer = (
    <ButtonRow>
      <PillButton
        kind="secondary"
        label={hasChoice ? t('editor.renewal.none') : t('editor.renewal.no')}
        onPress={onDone}
        testID="renewal.no"
      />
      <PillButton label={t('editor.renewal.yes')} busy={busy} onPress={replace} testID="renewal.yes" />
    </ButtonRow>
  );
  const title = hasChoice ? t('editor.renewal.which') : t('editor.renewal.title');
  return (
    <Sheet visible title={title} onClose={onDone} footer={footer} testID="renewal">
      {hasChoice ? (
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {candidates.map((old) => (
            <Touch
              key={old.id}
              role="radio"
              aria-checked={old === chosen}
              onPress={() => setChosen(old)}
              style={styles.option}
              testID={`renewal.option.${old.id}`}>
              <OldPrescription old={old} />
              <Icon name={old === chosen ? 'radiobox-marked' : 'radiobox-blank'} />
            </Touch>
          ))}
        </View>
      ) : (
        <Panel quiet style={styles.option}>
          <OldPrescription old={chosen} />
        </Panel>
      )}
      <Txt>{t('prescription.replacedHint')}</Txt>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: space.lg},
  option: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  old: {flex: 1},
});
