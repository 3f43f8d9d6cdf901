import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('a token is readable until it is deleted', async () => {
  await tokenStore.setToken('token');
  expect(await tokenStore.getToken()).toBe('token');

  await tokenStore.deleteToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('the token is bound to this phone', async () => {
  await tokenStore.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
