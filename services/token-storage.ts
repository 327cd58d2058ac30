import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'renolark.token';

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(TOKEN_KEY);
export const writeToken = (token: string): Promise<void> => SecureStore.setItemAsync(TOKEN_KEY, token);
export const deleteToken = (): Promise<void> => SecureStore.deleteItemAsync(TOKEN_KEY);
