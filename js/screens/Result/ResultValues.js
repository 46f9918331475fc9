import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PdFigures} from '../../components/measurement/PdFigures';
import {Txt} from '../../components/ui/Txt';
import {expectedErrorMm} from '../../domain/optics/ExpectedError';
import {useFormat} from '../../i18n';
import {space} from '../../theme';

/** The PD, or the refusal when there is no draft. The panel never shrinks, so markers stay put under a finger. */
export function ResultValues({draft}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Panel onLayout={({nativeEvent}) => setMinHeight(nativeEvent.layout.height)} style={[styles.panel, {minHeight}]}>
      {draft ? (
        <>
          <PdFigures measurement={draft} testID="result" />
          <Txt variant="small" color="secondary" center>
            {t('pd.errorShort', {error: format.mm(expectedErrorMm(draft))})}
          </Txt>
        </>
      ) : (
        <Notice tone="danger" text={t('common.unreliable')} testID="result.unreliable" />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({panel: {justifyContent: 'center', gap: space.xs}});
