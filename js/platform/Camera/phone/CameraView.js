import {useState} from 'react';
import {View} from 'react-native';
import {cameraError} from '../CameraError';
import {OpenCamera} from './OpenCamera';

/** Closes the camera at its first error. */
function UntilError({onError, ...props}) {
  const [failed, setFailed] = useState(false);
  const fail = (code, cause) => {
    setFailed(true);
    onError(cameraError(code, cause));
  };
  return failed ? null : <OpenCamera {...props} onFailure={fail} />;
}

/**
 * The camera that is `facing` 'front' or 'back', with a reading of every frame. Frames are never mirrored, and the
 * front camera's preview is. After an error it stays closed until it is made active again.
 *
 * `withPhotos` gives some readings a `photo`: of those whose pupils were found or, with `byHand`, of any with eyes.
 */
export function CameraView({active, facing = 'front', style, ...props}) {
  // On Android any other camera unbinds this one for good, so each time that it is made active it starts afresh.
  return (
    <View style={style} testID="camera.preview">
      {active ? <UntilError key={facing} facing={facing} {...props} /> : null}
    </View>
  );
}
