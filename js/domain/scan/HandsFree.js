import {guide, startGuidance} from './Guidance';

function add(session, reading) {
  const {rules} = session;
  const {state, problem, isNewStep, capture} = rules.step(session.state, reading);
  if (capture) {
    return {...session, state, phase: 'done', capture};
  }
  const frame = {timeMs: reading.timeMs, problem: problem ?? rules.prompt, breaksRule: true};
  return {
    ...session,
    state,
    phase: rules.wantsPhoto(state) ? 'burst' : 'aligning',
    guidance: guide(isNewStep ? startGuidance() : session.guidance, frame),
    failure: problem ? session.failure : null,
  };
}

const stepOf = ({rules, state}) => rules.stepOf(state);

/**
 * The machine (see Session.js) for a scan that needs no tap, since a hand may be holding a card. Its rules keep their
 * own state: from `start`, `step(state, reading)` gives {state, problem?, isNewStep?, capture?}. With no problem the
 * user hears their `prompt`. `stepOf`, `progress` and `wantsPhoto` each take the state.
 */
export const HANDS_FREE = {
  needsTap: false,
  start: (rules) => ({state: rules.start}),
  add,
  progress: ({rules, state}) => rules.progress(state),
  haptic: (before, after) => (stepOf(after) === stepOf(before) ? null : 'ready'),
};
