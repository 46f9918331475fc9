import {Images} from 'react-native-nitro-image';
import {pathOf} from '../Files';
import {photoSource} from '../Photos';
import {loadUpright, withImages} from '../Photos/Decoding';

const QUALITY = 95;
const WHITE = {r: 1, g: 1, b: 1};

/** A temporary JPEG of what `draw(photo, hold)` makes of the picture at `uri`. */
const redraw = (uri, draw) =>
  withImages(async (hold) => {
    const drawn = await hold(draw(await loadUpright(pathOf(uri), hold), hold));
    return `file://${await drawn.saveToTemporaryFileAsync('jpg', QUALITY)}`;
  });

export const drawOnWhite = (uri) =>
  redraw(uri, async (photo, hold) => {
    // Without an alpha channel, Android makes a picture of only 16 bits a pixel.
    const paper = await hold(Images.createBlankImageAsync(photo.width, photo.height, true, WHITE));
    return paper.renderIntoAsync(photo, 0, 0, photo.width, photo.height);
  });

/** A temporary copy of a saved (`{name}`) or temporary (`{uri}`) photo, a quarter turn clockwise. */
export const turnPhoto = async ({uri, name}) => ({
  uri: await redraw(uri ?? (await photoSource(name)), (photo) => photo.rotateAsync(90)),
});
