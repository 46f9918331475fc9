function hintOf(t, {status, prompt}, {words, isBack}) {
  if (words[status]) {
    return t(words[status]);
  }
  switch (status) {
    case 'starting':
    case 'done':
      return '';
    // The countdown leaves little time to read, so this says what comes next.
    case 'ready':
      if (prompt !== 'lookFar') {
        return t('measure.readyHint.lens');
      }
      return t(isBack ? 'measure.readyHint.back' : 'measure.readyHint.far');
    // Behind the phone there is no screen to watch.
    case 'holdStill':
      return t(prompt === 'lookFar' && !isBack ? 'measure.hint.holdStill' : 'measure.hint.lookAtLens');
    case 'offCentre':
      return t('measure.hint.noFace');
    default:
      return t(`measure.hint.${status}`);
  }
}

/** The words of a scan of a bare face. */
export const BARE_FACE_WORDS = {
  tip: {lead: 'measure.glassesOff', text: 'measure.tip.lenses', picture: 'glasses'},
  done: 'measure.glassesOn',
};

/**
 * What a scan tells the user, to be shown or spoken: a short `text`, and a `hint` on how. Neither names anyone.
 * `setting` is {words, isBack}: its kind's own words, and whether it uses the back camera.
 */
export function instructionOf(t, scan, setting) {
  if (scan.status === 'failed') {
    return {text: t('common.unreliable'), hint: t(`measure.hint.${scan.failure}`)};
  }
  const status = scan.status === 'cardUnderNose' ? 'cardLow' : scan.status;
  return {text: t(`measure.status.${status}`), hint: hintOf(t, {...scan, status}, setting)};
}
