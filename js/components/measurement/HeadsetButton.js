import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HEADSETS, headsetSetting} from '../../domain/headset/Headsets';
import {totalErrorMm} from '../../domain/optics/ExpectedError';
import {useFormat} from '../../i18n';
import {space} from '../../theme';
import {PillButton} from '../ui/PillButton';
import {Sheet} from '../ui/Sheet';
import {Txt} from '../ui/Txt';

function Setting({headset: {name, steps}, setting: {best, from, to, fits}, testID}) {
  const {t} = useTranslation();
  const format = useFormat();
  const range = steps
    ? t('headset.trySteps', {from, to})
    : t('headset.tryScale', {from: format.unbrokenMm(from, 0), to: format.unbrokenMm(to, 0)});
  return (
    <View accessible>
      <View style={styles.line}>
        <Txt>{name}</Txt>
        <Txt variant="title" testID={`${testID}.setting`}>
          {steps ? t('headset.position', {number: best}) : format.mm(best, 0)}
        </Txt>
      </View>
      {from === to ? null : (
        <Txt variant="small" color="secondary" testID={`${testID}.range`}>
          {range}
        </Txt>
      )}
      {fits ? null : (
        <Txt variant="small" color="warning" testID={`${testID}.outside`}>
          {t('headset.outside')}
        </Txt>
      )}
    </View>
  );
}

/**
 * Opens every headset's lens setting for a PD, which gives away no more than the free tier's rounded value. Where the
 * error spans all of a headset's settings, it offers `onPrecise`.
 */
export function HeadsetButton({measurement, profile, onPrecise, testID}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const errorMm = totalErrorMm(measurement, profile);
  const rows = Object.entries(HEADSETS).map(([key, headset]) => ({
    headset,
    setting: headsetSetting(headset, measurement.farPdMm, errorMm),
    testID: `${testID}.${key}`,
  }));
  const measurePrecisely = () => {
    setOpen(false);
    onPrecise();
  };
  const footer = rows.some(({setting}) => setting.spansAll) && (
    <PillButton icon="target" label={t('calibration.title')} onPress={measurePrecisely} testID={`${testID}.precise`} />
  );
  return (
    <>
      <PillButton
        kind="link"
        icon="virtual-reality"
        label={t('headset.title')}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      <Sheet visible={open} title={t('headset.title')} footer={footer} onClose={() => setOpen(false)} testID="headsets">
        {rows.map((row) => (
          <Setting key={row.testID} {...row} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
