import { NativeModules } from 'react-native';

const TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

function loadMapbox() {
  // Importing it throws where its native code is missing, as in Expo Go.
  const library = require('@rnmapbox/maps');
  // On Android the telemetry switch opens a map, which needs the token first.
  library.setAccessToken(TOKEN).then(() => library.setTelemetryEnabled(false));
  return library;
}

/** The library, or null in a build that cannot draw a map. */
export const mapbox = TOKEN && NativeModules.RNMBXModule ? loadMapbox() : null;
