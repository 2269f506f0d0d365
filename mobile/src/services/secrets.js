import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secrets = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
