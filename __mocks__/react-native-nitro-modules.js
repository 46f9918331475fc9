// Stands in for the native half of vision-camera and its face detector. Their own JavaScript runs unchanged on top.
import {View} from 'react-native';
import {cameraFactory} from '../test/camera/CameraFactory';
import {faceDetectorFactory} from '../test/camera/FaceDetector';
import {frameConverter} from '../test/camera/Frame';

const HYBRID_OBJECTS = {
  CameraFactory: cameraFactory,
  FrameConverter: frameConverter,
  FaceDetectorFactory: faceDetectorFactory,
  ImageFaceDetectorFactory: {},
};

export const NitroModules = {
  createHybridObject(name) {
    if (!HYBRID_OBJECTS[name]) {
      throw new Error(`No native object is registered as ${name}.`);
    }
    return HYBRID_OBJECTS[name];
  },
};

export const getHostComponent = (name) =>
  function HostComponent({style}) {
    return <View style={style} testID={`native.${name}`} />;
  };

export const callback = (f) => (typeof f === 'function' ? {f} : f);
