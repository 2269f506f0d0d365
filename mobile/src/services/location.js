import { requestForegroundPermissionsAsync } from 'expo-location';

/** Shows the system's question if it has not been answered yet. Resolves to whether it is allowed. */
export const askForLocation = async () => (await requestForegroundPermissionsAsync()).granted;
