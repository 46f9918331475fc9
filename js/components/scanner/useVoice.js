import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {currentFormat} from '../../i18n';
import {speak, stopSpeaking} from '../../platform/Speech';
import {instructionOf} from './Instruction';

/** What to say on going from one step of a scan to the next. A new instruction `interrupts` the last. */
function speechFor(t, before, now, setting) {
  const interrupts = now.status !== before?.status;
  const lines = [];
  if (interrupts) {
    const {text, hint} = instructionOf(t, now, setting);
    // The countdown has no time for a hint, and "Hold still" is over in a second.
    lines.push(text, !now.seconds && now.status !== 'holdStill' && hint);
  }
  if (now.seconds && now.seconds !== before?.seconds) {
    lines.push(currentFormat().number(now.seconds, 0));
  }
  if (now.offersByHand && !before?.offersByHand) {
    lines.push(t('measure.byHandOffer'));
  }
  return {lines: lines.filter(Boolean), interrupts};
}

/** Gives the function that speaks a scan's words as they change, for as long as it `isOn`. See instructionOf for `setting`. */
export function useVoice(isOn, setting) {
  const {t, i18n} = useTranslation();
  const last = useRef(null);

  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    return () => {
      // "Done" is what tells the user to look back, so it may run on into the next screen.
      if (last.current && last.current.status !== 'done') {
        stopSpeaking();
      }
      last.current = null;
    };
  }, [isOn]);

  return (now) => {
    if (!isOn || now.status === 'starting' || now === last.current) {
      return;
    }
    const {lines, interrupts} = speechFor(t, last.current, now, setting);
    last.current = now;
    if (interrupts) {
      stopSpeaking();
    }
    lines.forEach((line) => speak(line, i18n.language));
  };
}
