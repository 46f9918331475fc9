import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useKnownPd} from '../../components/measurement/useKnownPd';
import {selectSettings} from '../../state';

/** What a kind of scan makes of its capture (see optics/Draft.js), worked out again after each edit and answer. */
export function useDraft(kind, capture, profile) {
  const {readingDistanceMm} = useSelector(selectSettings);
  const knownPd = useKnownPd(profile);
  const [edits, setEdits] = useState({});
  const [answers, setAnswers] = useState({gaze: capture.gaze, saidNoGlasses: capture.saidNoGlasses});
  const draft = useMemo(
    () =>
      profile ? kind.draft(capture, {...answers, edits, profile, readingDistanceMm, knownPd}) : {refused: 'noPerson'},
    [kind, capture, answers, edits, profile, readingDistanceMm, knownPd],
  );
  return {draft, edits, setEdits, gaze: answers.gaze, answer: (given) => setAnswers({...answers, ...given})};
}
