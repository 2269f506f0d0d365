import { snapToCell } from '@ski-buddy/rules';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

const ROUGH_AND_QUIET = {
  accuracy: Accuracy.Balanced,
  // Android would otherwise ask to turn on better accuracy at every reading.
  mayShowUserSettingsDialog: false,
  // A browser would otherwise answer with its first reading for ever.
  maximumAge: 0,
};

let wasRefused = false;

/** Shows the system's question if it has not been answered yet. Resolves to whether it is allowed. */
export async function askForLocation() {
  const { granted } = await requestForegroundPermissionsAsync();
  wasRefused = !granted;
  return granted;
}

/** 'granted', 'denied' or 'undetermined'. It never asks. */
export async function readLocationPermission() {
  const { status } = await getForegroundPermissionsAsync();
  // Android reports an expired "Only this time" as denied. Only asking tells it from a refusal.
  const isUnproved = Platform.OS === 'android' && status === 'denied' && !wasRefused;
  return isUnproved ? 'undetermined' : status;
}

/** The centre of the grid cell that the phone is in. The true position goes no further than this. */
export async function readCell() {
  const { coords } = await getCurrentPositionAsync(ROUGH_AND_QUIET);
  return snapToCell({ lat: coords.latitude, lng: coords.longitude });
}
