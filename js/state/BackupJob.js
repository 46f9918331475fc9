import {createSlice} from '@reduxjs/toolkit';
import {RecordsError} from '../domain/records/Errors';
import {keepAwake} from '../platform/KeepAwake';
import {withCode} from './Transaction';

const ANSWER = 'backupJob/answer';
const IDLE = {running: null, percent: null, question: null, isCancelled: false, ended: null};

/**
 * The backup or restore that is `running` ('export' or 'restore'), any `question` that it waits on, and how the last one `ended`:
 * `{kind, result}` or `{kind, code}`. It is kept here so that it outlives the screen that started it.
 */
export const backupJobSlice = createSlice({
  name: 'backupJob',
  initialState: IDLE,
  reducers: {
    started: (job, {payload}) => ({...IDLE, running: payload}),
    progressed: (job, {payload}) => ({...job, percent: payload}),
    asked: (job, {payload}) => ({...job, question: payload}),
    cancelBackupJob: (job) => ({...job, isCancelled: Boolean(job.running)}),
    finished: (job, {payload}) => ({...IDLE, ended: payload}),
    dismissBackupOutcome: (job) => ({...job, ended: null}),
  },
});

const {started, progressed, asked, finished} = backupJobSlice.actions;
export const {cancelBackupJob, dismissBackupOutcome} = backupJobSlice.actions;
export const selectBackupJob = (state) => state.backupJob;

/** Answers the job's question. Null cancels the job. */
export const answerBackupJob =
  (answer) =>
  (dispatch, getState, {session}) => {
    dispatch(asked(null));
    if (!answer) {
      dispatch(cancelBackupJob());
    }
    session.get(ANSWER)?.(answer);
  };

/**
 * A thunk that runs `work({dispatch, getState, progress, ask})` as the one job, with the screen awake.
 * `progress(share)` throws once the job is cancelled, and `ask(question)` resolves with the user's answer. Resolves with
 * the work's result, or null if it was cancelled or another is running.
 */
export const backupJob =
  (kind, work) =>
  async (dispatch, getState, {session}) => {
    const job = () => selectBackupJob(getState());
    if (job().running) {
      return null;
    }
    function progress(share) {
      if (job().isCancelled) {
        throw new RecordsError('cancelled');
      }
      const percent = Math.floor(100 * Math.min(1, share));
      if (percent !== job().percent) {
        dispatch(progressed(percent));
      }
    }
    async function ask(question) {
      dispatch(asked(question));
      const answer = await new Promise((resolve) => session.set(ANSWER, resolve));
      progress(0);
      return answer;
    }

    dispatch(started(kind));
    const letSleep = keepAwake();
    try {
      const result = await work({dispatch, getState, progress, ask});
      dispatch(finished(result && {kind, result}));
      return result;
    } catch (error) {
      const coded = await withCode(error);
      const isCancelled = coded.code === 'cancelled';
      dispatch(finished(isCancelled ? null : {kind, code: coded.code}));
      if (isCancelled) {
        return null;
      }
      throw coded;
    } finally {
      letSleep();
    }
  };
