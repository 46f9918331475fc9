import {DEPTH_METRES, film, isCameraOpen} from './camera';
import {wait} from './clock';
import {exportsOf} from './modules';
import {nextRootTag} from './renderer';
import {input, isIos, reportError} from './vm';

/** Enough for the search for a card, which is spread over frames. */
const FRAMES = 20;
const MAX_PUPIL_ERROR_PX = 1.5;
const MAX_CARD_ERROR = 0.02;

/** Shows one of the app's camera views by itself, and resolves to its readings of a scene. */
async function readingsOf(View, props, scene) {
  const {AppRegistry} = exportsOf('node_modules/react-native/index.js');
  const {createElement} = exportsOf('node_modules/react/index.js');
  const readings = [];
  const rootTag = nextRootTag();
  const handlers = {
    onReading: (reading) => readings.push(reading),
    onError: (error) => reportError(error, 'in the camera'),
  };
  AppRegistry.registerComponent('Camera', () => (shown) => createElement(View, {...handlers, ...props, ...shown}));
  AppRegistry.runApplication('Camera', {rootTag, initialProps: {active: true}, fabric: true});
  await wait(500);
  await film(scene, FRAMES);
  globalThis.RN$stopSurface(rootTag);
  await wait(500);
  expectThat(!isCameraOpen(), 'a closed camera keeps its callback');
  return readings;
}

function expectThat(isSo, problem) {
  if (!isSo) {
    throw new Error(problem);
  }
}

/** Reads drawn frames through the camera library's JavaScript and the app's worklets, and compares with the drawing. */
export async function readFrames() {
  const {watching, withCard} = input.scenes;
  const {CameraView} = exportsOf('js/platform/Camera/index.js');

  const readings = await readingsOf(CameraView, {withPhotos: true}, watching);
  const pupils = readings.at(-1)?.eyes?.pupils;
  const isFound = ({x, y}, eye) => Math.hypot(pupils[eye].x - x, pupils[eye].y - y) <= MAX_PUPIL_ERROR_PX;
  expectThat(pupils && watching.pupils.every(isFound), 'the frame worklet missed the pupils');
  expectThat(readings[0].photo, 'the frame worklet took no photo');

  const card = (await readingsOf(CameraView, {withCard: true}, withCard)).at(-1)?.card;
  expectThat(Math.abs(card?.widthPx / withCard.cardWidthPx - 1) <= MAX_CARD_ERROR, 'the frame worklet missed the card');
  if (!isIos) {
    return 'the frame worklet found the pupils and the card';
  }

  const {DepthCameraView} = exportsOf('js/platform/DepthCamera/index.js');
  const depth = (await readingsOf(DepthCameraView, {}, watching)).at(-1)?.depth;
  expectThat(depth?.values[0] * depth?.mmPerUnit === DEPTH_METRES * 1000, 'the depth worklet gave no map');
  return 'the frame worklet found the pupils and the card, and the depth worklet gave its map';
}
