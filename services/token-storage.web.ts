// A browser has no keychain, so the token is stored unencrypted.
const TOKEN_KEY = 'renolark.token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(TOKEN_KEY);
export const writeToken = async (token: string): Promise<void> => localStorage.setItem(TOKEN_KEY, token);
export const deleteToken = async (): Promise<void> => localStorage.removeItem(TOKEN_KEY);
