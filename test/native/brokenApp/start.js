// Builds the broken app into the folder given, and prints what the check of its modules says.
import {buildBundle} from '../../../tools/bundle/build';
import {writeInputs} from '../../../tools/bundle/inputs';
import {launch} from '../../../tools/bundle/launch';

buildBundle('ios', 'test/native/brokenApp/index.js', process.argv[2])
  .then(writeInputs)
  .then((inputs) => launch('modules', inputs))
  .then(console.log, (error) => console.log(`Refused: ${error.message}`));
