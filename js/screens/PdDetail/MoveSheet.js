import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {pdText} from '../../domain/wording/PdText';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {Txt} from '../../components/ui/Txt';
import {recomputed} from '../../domain/optics/Recompute';
import {useFormat} from '../../i18n';
import {space} from '../../theme';

/** Shows what a scan reads now and what it would read on `profile`'s scale, before that is saved. */
export function MoveSheet({measurement, profile, isPremium, onSave, onClose}) {
  const {t} = useTranslation();
  const format = useFormat();
  const after = recomputed(measurement, {profile});
  const figure = (name, {farPdMm}, color) => (
    <View accessible style={styles.figure} testID={`move.${name}`}>
      <Txt color="secondary" center>
        {t(`measurement.${name}`)}
      </Txt>
      <Txt variant="display" color={color} center>
        {pdText(farPdMm, isPremium, format)}
      </Txt>
    </View>
  );
  return (
    <Sheet
      visible
      title={t('share.line', {label: t('common.profile'), value: profile.name})}
      onClose={onClose}
      testID="move">
      <Txt>{t('measurement.moveText')}</Txt>
      {after ? (
        <View style={styles.figures}>
          {figure('before', measurement, 'secondary')}
          {figure('after', after, 'text')}
        </View>
      ) : (
        <Notice tone="danger" text={t('measurement.outOfRange')} testID="move.refused" />
      )}
      <ButtonRow>
        <PillButton kind="secondary" label={t('common.cancel')} onPress={onClose} testID="confirm.no" />
        {after ? <PillButton icon="check" label={t('common.save')} onPress={onSave} testID="confirm.yes" /> : null}
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  figure: {flexGrow: 1, maxWidth: '100%'},
});
