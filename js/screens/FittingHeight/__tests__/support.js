import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {StyleSheet} from 'react-native';
import {fakeCamera} from '../../../../test/fakeCamera';
import {find} from '../../../../test/renderApp';

/** The drawn face at eye level, in a frame whose fitting height is 21 mm. */
export const IN_FRAME = {frame: true, gaze: 'phone', offset: {x: 0, y: 0}};

const HIDDEN = {includeHiddenElements: true};

/** Drags both lines onto the lens bottoms that were drawn for `face`, on a strip shown at the photo's own size. */
export async function setLensBottoms(face) {
  await find('fitting.review');
  const {truth} = await fakeCamera.drawScene(face);
  const strip = screen.getByTestId('fitting.markers.strip', HIDDEN);
  const [drawing] = strip.queryAll(({props}) => props.vbWidth);
  const {minX, minY, vbWidth, vbHeight} = drawing.props;
  await fireEvent(strip, 'layout', {nativeEvent: {layout: {width: vbWidth}}});
  for (const [side, name] of ['rightBottom', 'leftBottom'].entries()) {
    const testID = `fitting.markers.grip.${name}`;
    const {left, top} = StyleSheet.flatten(screen.getByTestId(testID, HIDDEN).props.style);
    const {x, y} = truth.frame.bottoms[side];
    const moved = {
      translationX: x - minX - (parseFloat(left) / 100) * vbWidth,
      translationY: y - minY - (parseFloat(top) / 100) * vbHeight,
    };
    const steps = [{state: State.BEGAN}, {state: State.ACTIVE}, moved, {state: State.END, ...moved}];
    await act(async () => fireGestureHandler(getByGestureTestId(testID), steps));
  }
}
