import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GlassesQuestion} from '../measurement/GlassesQuestion';
import {AdviceButton} from '../order/AdviceButton';
import {PillButton} from '../ui/PillButton';
import {Sheet} from '../ui/Sheet';

/** The button that lets someone whom the scan refuses go on, or nothing. */
export function RefusalOptions({scan, profileId, saidNoGlasses, onNoGlasses}) {
  const {t} = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  // The failure shows for a few seconds, and the button stays.
  const [wasTooSmall, setWasTooSmall] = useState(false);
  if (scan.failure === 'smallPd' && !wasTooSmall) {
    setWasTooSmall(true);
  }

  if (scan.status === 'glasses') {
    return (
      <PillButton kind="secondary" label={t('measure.noGlasses')} onPress={onNoGlasses} testID="measure.noGlasses" />
    );
  }
  if (!scan.offersByHand) {
    return wasTooSmall ? (
      <AdviceButton kind="secondary" advice="typedPd" profileId={profileId} testID="measure.typePd" />
    ) : null;
  }
  const captureByHand = () => {
    setIsAsking(false);
    scan.captureByHand();
  };
  return (
    <>
      <PillButton
        kind="secondary"
        label={t('measure.byHand')}
        onPress={saidNoGlasses ? captureByHand : () => setIsAsking(true)}
        testID="measure.byHand"
      />
      <Sheet visible={isAsking} title={t('measure.byHand')} onClose={() => setIsAsking(false)} testID="confirm">
        <GlassesQuestion onNoGlasses={captureByHand} testID="confirm.yes" />
      </Sheet>
    </>
  );
}
