import { PermissionsAndroid } from 'react-native';

/** Without it, Android zeroes the location bytes of every photo and video that the app reads. */
const PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';

export function hasMediaLocation(): Promise<boolean> {
  return PermissionsAndroid.check(PERMISSION);
}

export async function requestMediaLocation(): Promise<boolean> {
  return (await PermissionsAndroid.request(PERMISSION)) === 'granted';
}
