// One launch of a release bundle on a stand-in phone. Its native modules do next to nothing, and all JavaScript, the
// libraries' included, is the bundle's own. It prints a line of JSON for each error, and one when it is done.
import {wait} from './clock';
import {loadEveryModule} from './modules';
import {installGlobals} from './nativeModules';
import {readFrames} from './readFrames';
import {measureAsNewUser, visitEveryRoute} from './tours';
import {launchName, reportDone, reportError, runBundle} from './vm';

const LAUNCHES = {modules: loadEveryModule, camera: readFrames, newUser: measureAsNewUser, everyRoute: visitEveryRoute};
/** Hermes reports a rejection once it has gone unhandled for two seconds. */
const LAST_WAIT_MS = 3000;

async function main() {
  installGlobals();
  runBundle();
  const done = await LAUNCHES[launchName]();
  await wait(LAST_WAIT_MS);
  reportDone(done);
}

main().catch(reportError);
