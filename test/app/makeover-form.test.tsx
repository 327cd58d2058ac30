import { expect, test } from '@jest/globals';
import * as ImagePicker from 'expo-image-picker';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { useDraftStore } from '@/stores/makeover-draft';
import { startSession } from '@/stores/session';
import { TEST_SESSION } from './api/routes/auth';
import { api } from './api/server';
import { flushUpdates, pressControl, renderApp, setOnline, typeText } from './support/render-app';

const WISH = 'Sage green walls, keep the sofa';

async function openFilledForm() {
  await renderApp('/makeover/new');
  await pressControl('Pick from library');
  await pressControl('Living room', 'radio');
  await typeText('What should change?', WISH);
}

test('a mailed code signs in and opens Home', async () => {
  await renderApp('/', { session: null });
  await typeText('E-mail address', ' Anna@Example.com ');
  await pressControl('Send me a code');
  await typeText('Six-digit code', '123 456');
  expect(await screen.findByText('Take a photo of a room to start')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/otp/verify')[0].body).toEqual({
    email: 'anna@example.com',
    code: '123456',
  });
});

test('a picked asset with no file name or MIME type is uploaded and generated', async () => {
  await openFilledForm();
  await pressControl('Generate');
  expect(await screen.findByText('Next in line')).toBeOnTheScreen();
  expect(api.getRequests('POST /makeovers')[0].body).toMatchObject({
    roomType: 'living_room',
    wishText: WISH,
  });
});

test('a portrait photo goes through the crop screen', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///tall', width: 3024, height: 4032 }],
  });
  await renderApp('/makeover/new');
  await pressControl('Pick from library');
  await pressControl('Use this photo');
  expect(await screen.findByRole('button', { name: 'Crop again' })).toBeOnTheScreen();
});

test('denied photo access explains itself and links to the settings', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp('/makeover/new');
  await pressControl('Pick from library');
  expect(await screen.findByText("Renolark can't see your photos")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test.each([
  ['busy', /very busy/],
  ['too_many_running_jobs', /three in progress/],
  ['too_many_starts', /60 within an hour/],
])('the %s limit shows its own message and keeps the wish', async (code, expectedMessage) => {
  api.failRoute('POST /makeovers', code);
  await openFilledForm();
  await pressControl('Generate');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(WISH)).toBeOnTheScreen();
});

test('a second attempt reuses the upload and the idempotency key', async () => {
  api.failRoute('POST /makeovers', 'internal_error');
  await openFilledForm();
  await pressControl('Generate');
  await pressControl('Generate');
  const [first, second] = api.getRequests('POST /makeovers');
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  expect(api.getRequests('POST /media')).toHaveLength(1);
});

test('a quota denial by the server opens the upgrade sheet', async () => {
  api.failRoute('POST /makeovers', 'quota_exceeded');
  await openFilledForm();
  await pressControl('Generate');
  expect(await screen.findByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
});

test('Generate is disabled offline', async () => {
  await openFilledForm();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

if (Platform.OS === 'android') {
  test('room, wish and photo come back after the app was killed behind the picker', async () => {
    await startSession(TEST_SESSION);
    useDraftStore.setState({ roomType: 'kitchen', wishText: WISH, isPickerOpen: true });
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({
      assets: [{ uri: 'file:///pending', width: 800, height: 600 }],
    });
    await renderApp('/');
    await flushUpdates();
    expect(await screen.findByDisplayValue(WISH)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Kitchen' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Replace photo' })).toBeOnTheScreen();
  });
}
