function hintOf(t, {status, prompt}) {
  const looksFar = prompt === 'lookFar';
  switch (status) {
    case 'starting':
    case 'done':
      return '';
    // The countdown leaves little time to read, so this says what comes next.
    case 'ready':
      return t(looksFar ? 'measure.readyHint.far' : 'measure.readyHint.lens');
    case 'holdStill':
      return t(looksFar ? 'measure.hint.holdStill' : 'measure.hint.lookAtLens');
    case 'offCentre':
      return t('measure.hint.noFace');
    default:
      return t(`measure.hint.${status}`);
  }
}

/** What a scan tells the user, to be shown or spoken: a short `text`, and a `hint` on how. Neither names anyone. */
export function instructionOf(t, scan) {
  return scan.status === 'failed'
    ? {text: t('common.unreliable'), hint: t(`measure.hint.${scan.failure}`)}
    : {text: t(`measure.status.${scan.status}`), hint: hintOf(t, scan)};
}
