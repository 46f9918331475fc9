import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {recordsSidingWith} from '../../domain/optics/CurrentPd';
import {dayOfPd, isTypedPd} from '../../domain/optics/PdRecord';
import {datedPd} from '../../domain/wording/VerdictText';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {markWrong, unmarkWrong} from '../../state';
import {PillButton} from '../ui/PillButton';
import {Row} from '../ui/Row';
import {Sheet} from '../ui/Sheet';
import {showSaveError, showToast} from '../ui/Toasts';
import {useLanguage} from './useLanguage';
import {usePersonRecords} from './usePersonRecords';

/** Lets the user settle a disagreement between two saved `records`. The choices are `wrongPd.<record id>`. */
export function WhichIsWrong({records, profile, testID}) {
  const {t, format} = useLanguage();
  const dispatch = useDispatch();
  const {isPremium} = usePremiumGate();
  const {measurements, today} = usePersonRecords(profile);
  const [open, setOpen] = useState(false);

  const choose = (wrong) => {
    const right = records.find((record) => record !== wrong);
    const ids = recordsSidingWith({wrong, right}, measurements, profile, today).map(({id}) => id);
    const offerUndo = () =>
      showToast(t('order.wrong.marked'), {
        label: t('history.undo'),
        onPress: () => dispatch(unmarkWrong(ids)).catch(showSaveError),
      });
    setOpen(false);
    dispatch(markWrong(ids)).then(offerUndo, showSaveError);
  };
  return (
    <>
      <PillButton kind="link" label={t('order.wrong.ask')} onPress={() => setOpen(true)} testID={testID} />
      <Sheet visible={open} title={t('order.wrong.ask')} onClose={() => setOpen(false)} testID="wrongPd">
        {records.map((record) => (
          <Row
            key={record.id}
            icon="close-circle-outline"
            label={t('order.wrong.choice', datedPd(record, {mm: format.unbrokenMm, format, isPremium}))}
            detail={t(isTypedPd(record) ? 'typedPd.measuredOn' : 'home.measuredOn', {
              date: format.date(dayOfPd(record)),
            })}
            trailing={false}
            onPress={() => choose(record)}
            testID={`wrongPd.${record.id}`}
          />
        ))}
      </Sheet>
    </>
  );
}
