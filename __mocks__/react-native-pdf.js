import {exists} from '@dr.pogodin/react-native-fs';
import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';

/** Like the viewer, it opens the decoded path of a file URL and then reports success or failure. */
export default function Pdf({source, onLoadComplete, onError, style}) {
  const path = decodeURIComponent(source.uri.replace(/file:\/\//i, ''));
  const report = useEffectEvent((found) =>
    found ? onLoadComplete?.(1, path, {width: 0, height: 0}) : onError?.(new Error(`Load pdf failed. path=${path}`)),
  );
  useEffect(() => {
    let mounted = true;
    exists(path).then((found) => mounted && report(found));
    return () => {
      mounted = false;
    };
  }, [path]);
  return <View testID="fake.pdf" path={path} style={style} />;
}
