import {useImperativeHandle, useState} from 'react';
import {StyleSheet, Text} from 'react-native';

const fixed = (value, digits = 1) => value?.toFixed(digits) ?? '-';

function describeOutcome({shape, timing, reading}, gapMs) {
  const face = reading?.face;
  const eyes = reading?.eyes;
  return [
    shape && `${shape.width}x${shape.height} ${shape.orientation} ${shape.isMirrored ? 'mirrored' : 'unmirrored'}`,
    timing && `detect ${timing.detectMs} ms, scan ${timing.scanMs} ms, every ${fixed(gapMs, 0)} ms`,
    reading && `faces ${reading.faceCount}, focal ${fixed(reading.focalPx, 0)} px`,
    face && `yaw ${fixed(face.yaw)}, roll ${fixed(face.roll)}, pitch ${fixed(face.pitch)}`,
    face && `width ${fixed(face.widthShare, 2)}, open ${fixed(face.eyesOpen, 2)}`,
    eyes && `light ${fixed(eyes.light.level, 0)}, iris ${eyes.refused ?? `${fixed(eyes.irisPx)} px`}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** The last frame's facts, for docs/phone-check.md. Development builds only, so its text is not translated. */
export function DebugOverlay({ref}) {
  const [{text}, setShown] = useState({text: 'no frame yet'});
  useImperativeHandle(
    ref,
    () => ({
      show(outcome) {
        if (outcome.fault) {
          // A fault closes the camera, and this overlay with it.
          console.info(`Camera ${outcome.fault.code}: ${outcome.fault.message}`);
        }
        const timeMs = outcome.reading?.timeMs;
        setShown((last) => ({timeMs, text: describeOutcome(outcome, timeMs - last.timeMs || undefined)}));
      },
    }),
    [],
  );
  return (
    <Text style={styles.text} allowFontScaling={false} aria-hidden testID="camera.debug">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Over the chin: the preview is zoomed, so its corners are out of sight.
  text: {position: 'absolute', top: '56%', alignSelf: 'center', fontSize: 11, color: 'white', backgroundColor: 'black'},
});
