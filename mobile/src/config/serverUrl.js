if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Ski Buddy server.');
}

export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
