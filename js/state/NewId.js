import uuid from 'react-native-uuid';

export function newId() {
  return uuid.v4();
}

export function newPhotoName() {
  return `${newId()}.jpg`;
}
