import { jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { devServices } from '@/dev/client/services';
import { PlatformServicesContext } from '@/hooks/usePlatformServices';
import { startSession, useSessionStore } from '@/stores/session';
import { TEST_SESSION } from '../api/routes/auth';

/** Launches the whole app at `initialUrl`, against the in-memory API. Timers are fake from here on. */
export async function renderApp(initialUrl = '/', { session = TEST_SESSION, services = {} } = {}) {
  if (session) await startSession(session);
  useSessionStore.setState(useSessionStore.getInitialState());
  const platformServices = { ...devServices, ...services };
  const wrapper = ({ children }) => (
    <PlatformServicesContext value={platformServices}>{children}</PlatformServicesContext>
  );
  renderRouter('./app', { initialUrl, wrapper });
  await flushUpdates();
}

export const flushUpdates = (elapsedMs = 50) => act(() => jest.advanceTimersByTimeAsync(elapsedMs));

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
  await flushUpdates();
}
