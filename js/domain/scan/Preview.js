import {centreOf} from './ReadFrame';

/** A face's height over its width, as the oval draws it. */
const OVAL_SHAPE = 1.32;

/** The preview is 3:4, the part of a frame that face widths are a share of. */
export const UNIT_PREVIEW = {width: 1, height: 4 / 3};

/** The scale at which a frame covers a view. */
const coverScale = (frame, view) => Math.max(view.width / frame.width, view.height / frame.height);

/** Where a point of the frame appears in the preview, which is scaled to cover the view. */
export function toPreview(point, frame, view, isMirrored = true) {
  const scale = coverScale(frame, view);
  return {
    x: view.width / 2 + (isMirrored ? -1 : 1) * (point.x - frame.width / 2) * scale,
    y: view.height / 2 + (point.y - frame.height / 2) * scale,
  };
}

/** The marks for a reading's pupils in the preview, as [{x, y, radius}, ...], or null when none were found. */
export function pupilMarks(reading, view, isMirrored = true) {
  const {eyes} = reading;
  if (!eyes?.pupils) {
    return null;
  }
  // Irises too doubtful to give a scale still have rough circles.
  const radius = ((eyes.irisPx ?? eyes.irises[0].radius + eyes.irises[1].radius) / 2) * coverScale(reading, view);
  return eyes.pupils.map((pupil) => ({...toPreview(pupil, reading, view, isMirrored), radius}));
}

/**
 * Lays out the guide in the room there is: the oval, as large as fits, and the size of the preview behind it at which
 * a face of `widthShare` fills that oval.
 */
export function layOutGuide(room, widthShare, margin) {
  const ovalWidth = Math.max(0, Math.min(room.width - 2 * margin, (room.height - 2 * margin) / OVAL_SHAPE));
  const previewWidth = ovalWidth / widthShare;
  return {
    room,
    oval: {width: ovalWidth, height: ovalWidth * OVAL_SHAPE},
    preview: {width: previewWidth, height: previewWidth * UNIT_PREVIEW.height},
  };
}

/** Whether the middle of either eye lies in the part of the zoomed preview that its room cuts off. */
export function isOutOfView(reading, {room, preview}) {
  return (reading.face?.contours ?? []).some((contour) => {
    const {x, y} = toPreview(centreOf(contour), reading, preview);
    return Math.abs(x - preview.width / 2) > room.width / 2 || Math.abs(y - preview.height / 2) > room.height / 2;
  });
}
