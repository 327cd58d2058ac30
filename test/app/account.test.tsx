import { describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { Image } from 'expo-image';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { useUnsyncedEditCount } from '@/hooks/planner/useUnsyncedEditCount';
import { platformServices } from '@/services/platform';
import { requestAppleCredential } from '@/services/platform/apple-sign-in';
import { requestGoogleCredential } from '@/services/platform/google-sign-in';
import { readToken, writeToken } from '@/services/token-storage';
import { TEST_SESSION } from './api/routes/auth';
import { api } from './api/server';
import { flushUpdates, pressControl, renderApp, setOnline, typeText } from './support/render-app';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('@/hooks/planner/useUnsyncedEditCount', () => ({ useUnsyncedEditCount: jest.fn(() => 0) }));
jest.mock('@/config/environment', () => ({
  ...jest.requireActual('@/config/environment'),
  OPERATOR: { supportEmail: 'support@renolark.test' },
}));

describe('Welcome', () => {
  const identityProviders = {
    apple: requestAppleCredential,
    google: (nonce) => requestGoogleCredential('test-client', nonce),
  };
  const openWelcome = (services = { identityProviders }) => renderApp('/', { session: null, services });
  const queryAppleButton = () =>
    screen.queryByTestId('apple-sign-in') ?? screen.queryByRole('button', { name: 'Apple' });

  async function pressAppleButton() {
    fireEvent.press(queryAppleButton());
    await flushUpdates();
  }

  function setGoogleRedirect(query) {
    openAuthSessionAsync.mockImplementation(async (authUrl, redirectUri) => ({
      type: 'success',
      url: `${redirectUri}?${query}&state=${new URL(authUrl).searchParams.get('state')}`,
    }));
  }

  test('the shipped app offers Apple on iOS only, and Google not without a client id', async () => {
    await openWelcome(platformServices);
    expect(queryAppleButton() !== null).toBe(Platform.OS === 'ios');
    expect(screen.queryByRole('button', { name: 'Google' })).toBeNull();
  });

  test('a provider that the server lacks is not offered', async () => {
    api.setRoute('GET /auth/providers', () => ({ providers: ['google'] }));
    await openWelcome();
    await flushUpdates();
    expect(queryAppleButton()).toBeNull();
    expect(screen.getByRole('button', { name: 'Google' })).toBeOnTheScreen();
  });

  test("Apple gets the server's nonce, and the server gets Apple's token and code", async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code', user: 'subject' });
    await openWelcome();
    await pressAppleButton();
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'test-nonce' }));
    expect(api.getRequests('POST /auth/apple')[0].body).toEqual({
      identityToken: 'token',
      authorizationCode: 'code',
    });
    expect(await screen.findByRole('button', { name: 'New makeover' })).toBeOnTheScreen();
  });

  test("cancelling Apple's sheet shows no error", async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' }));
    await openWelcome();
    await pressAppleButton();
    expect(signInAsync).toHaveBeenCalled();
    expect(screen.queryByText(/try again/i)).toBeNull();
  });

  test("Google gets the server's nonce, and the server gets the token for Google's code", async () => {
    setGoogleRedirect('code=abc');
    exchangeCodeAsync.mockImplementation(async ({ code }) => ({ idToken: `token-${code}` }));
    await openWelcome();
    await pressControl('Google');
    expect(openAuthSessionAsync.mock.calls[0][0]).toContain('nonce=test-nonce');
    expect(api.getRequests('POST /auth/google')[0].body).toEqual({ identityToken: 'token-abc' });
    expect(await screen.findByRole('button', { name: 'New makeover' })).toBeOnTheScreen();
  });

  test('a refusal by Google is shown', async () => {
    setGoogleRedirect('error=admin_policy_enforced');
    await openWelcome();
    await pressControl('Google');
    expect(screen.getByText(/That sign-in was refused/)).toBeOnTheScreen();
  });

  test("the router ignores Google's redirect and no other link", () => {
    expect(redirectSystemPath({ path: 'com.renolark.app:/oauthredirect?code=abc' })).toBeNull();
    expect(redirectSystemPath({ path: 'renolark://plans' })).toBe('renolark://plans');
  });

  test('an outage is shown and keeps the typed address', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token' });
    api.failRoute('POST /auth/apple', 'provider_unavailable');
    await openWelcome();
    await typeText('E-mail address', 'anna@exa');
    await pressAppleButton();
    expect(screen.getByText(/That sign-in service isn't answering/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anna@exa');
  });

  test('a token left in the keychain by an earlier install is dropped', async () => {
    await writeToken('stale-token');
    await openWelcome();
    expect(screen).toHavePathname('/welcome');
    expect(await readToken()).toBeNull();
  });
});

describe('Settings', () => {
  async function confirmSignOut() {
    await pressControl('Sign out');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await flushUpdates();
  }

  async function confirmDeletion(typedText = 'DELETE') {
    await pressControl('Delete account');
    await typeText('Type DELETE to confirm', typedText);
    await pressControl('Delete my account');
  }

  test('signing out clears the token, the stored data and the image cache, offline too', async () => {
    await renderApp('/settings');
    await screen.findByText(/14 of 20 left/);
    await setOnline(false);
    Image.clearDiskCache.mockClear();
    await confirmSignOut();
    expect(await readToken()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test('signing out warns about unsynced edits', async () => {
    await renderApp('/settings');
    await useUnsyncedEditCount.withImplementation(
      () => 2,
      () => pressControl('Sign out'),
    );
    expect(screen.getByText("2 edits aren't saved yet")).toBeOnTheScreen();
  });

  test("support opens a mail to the operator that names the account's id", async () => {
    await renderApp('/settings');
    await pressControl(/Help and support/);
    await pressControl('Write to us');
    expect(Linking.openURL).toHaveBeenCalledWith(
      `mailto:support@renolark.test?subject=Renolark%20account%20${TEST_SESSION.user.id}`,
    );
  });

  test.each([
    ['app_store', /Apple doesn't let us cancel it/],
    ['play_store', /We cancel your plan in Google Play/],
  ])('the deletion dialog says what happens to a plan from %s', async (provider, expectedText) => {
    api.records.subscription.provider = provider;
    await renderApp('/settings');
    await pressControl('Delete account');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("the deletion dialog says when Apple's sign-in must be removed by hand", async () => {
    api.records.account.identities = [{ provider: 'apple', isRevocable: false }];
    await renderApp('/settings');
    await pressControl('Delete account');
    expect(screen.getByText(/remove Renolark under Sign in with Apple/)).toBeOnTheScreen();
  });

  test.each([
    [' Delete ', 1],
    ['delet', 0],
  ])('typing "%s" sends %i deletion requests', async (typedText, expectedCount) => {
    await renderApp('/settings');
    await confirmDeletion(typedText);
    expect(api.getRequests('DELETE /account')).toHaveLength(expectedCount);
  });

  test('a failed deletion is shown and keeps the session', async () => {
    api.failRoute('DELETE /account', 'internal_error');
    await renderApp('/settings');
    await confirmDeletion();
    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(await readToken()).toBe(TEST_SESSION.token);
  });

  test('a repeated deletion whose token is already revoked still clears the device', async () => {
    api.failRoute('DELETE /account', 'unauthorized');
    await renderApp('/settings');
    await confirmDeletion();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('deleting the account is disabled offline', async () => {
    await renderApp('/settings');
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });
});
