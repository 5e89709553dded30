import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

export interface Position {
  lat: number;
  lng: number;
}

async function mayLocate(): Promise<boolean> {
  const answer =
    Platform.OS === 'ios'
      ? await Geolocation.requestAuthorization('whenInUse')
      : await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
  return answer === 'granted';
}

/** Asks for permission if need be. `null` when it is denied or there is no fix. */
export async function findPosition(): Promise<Position | null> {
  if (!(await mayLocate())) return null;
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: 10_000, maximumAge: 600_000 },
    ),
  );
}
