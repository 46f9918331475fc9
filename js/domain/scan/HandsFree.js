import {guide, startGuidance} from './Guidance';

/**
 * One reading of a scan that needs no Capture tap, since a hand may be holding a card. Such a kind keeps its own state:
 * from `start`, `step(state, reading)` gives {state, problem?, isNewStep?, capture?}. With no problem the user hears
 * its `prompt`. The phase is 'burst' only while it `wantsPhoto`.
 */
export function followHandsFree(session, reading) {
  const {kind} = session;
  const {state, problem, isNewStep, capture} = kind.step(session.state, reading);
  if (capture) {
    return {...session, state, phase: 'done', capture};
  }
  const frame = {timeMs: reading.timeMs, problem: problem ?? kind.prompt, breaksRule: true};
  return {
    ...session,
    state,
    phase: kind.wantsPhoto(state) ? 'burst' : 'aligning',
    guidance: guide(isNewStep ? startGuidance() : session.guidance, frame),
    failure: problem ? session.failure : null,
  };
}
