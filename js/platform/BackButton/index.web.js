import {useEffect} from 'react';
import {useLatest} from '../useLatest';

// The app has one address. For the browser's Back to close a page or sheet and not the whole app, the history holds a
// numbered entry for each step that Back could take. Entries are made as things open, because browsers skip one that
// was added without a tap.

const open = [];
const depthNow = () => history.state?.depth ?? 0;
let depth = depthNow();

function addEntries() {
  const wanted = open.reduce((sum, {current}) => sum + current.steps, 0);
  while (depth < wanted) {
    history.pushState({depth: ++depth}, '');
  }
}

addEventListener('popstate', () => {
  const wentBack = depthNow() < depth;
  depth = depthNow();
  if (wentBack && open.length > 0) {
    open.at(-1).current.onBack();
  } else if (wentBack) {
    // The entry was left by something that the app's own buttons closed.
    history.back();
  }
});

/** Has the browser's Back call `onBack`, for as many `steps` as are open. What opened last is called first. */
export function useBrowserBack(steps, onBack) {
  const latest = useLatest({steps, onBack});
  const isOpen = steps > 0;
  useEffect(() => {
    if (isOpen) {
      open.push(latest);
      return () => {
        open.splice(open.indexOf(latest), 1);
      };
    }
  }, [isOpen, latest]);
  useEffect(addEntries, [steps]);
}
