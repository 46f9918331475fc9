import {useEffect, useRef, useState} from 'react';
import {Linking} from 'react-native';
import {useCameraPermission} from 'react-native-vision-camera';

const openSettings = () => Linking.openSettings();

/** Asks for the camera once a visit, and follows a change made in the system's settings. */
export function useCameraAccess() {
  const {hasPermission, canRequestPermission, requestPermission} = useCameraPermission();
  // After a first refusal Android still reports 'not-determined', so only our own record tells that it was asked.
  const [answered, setAnswered] = useState(false);
  const asked = useRef(false);

  useEffect(() => {
    if (canRequestPermission && !asked.current) {
      asked.current = true;
      const finish = () => setAnswered(true);
      requestPermission().then(finish, finish);
    }
  }, [canRequestPermission, requestPermission]);

  const withoutPermission = canRequestPermission && !answered ? 'asking' : 'denied';
  return {status: hasPermission ? 'granted' : withoutPermission, canOpenSettings: true, openSettings};
}
