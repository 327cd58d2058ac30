import { api } from '../api/server';
import { afterEach, beforeEach, jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { cleanup } from 'expo-router/testing-library';
import { deleteToken } from '@/services/token-storage';
import { clearLocalData } from '@/stores/local-data';
import { useSessionStore } from '@/stores/session';

beforeEach(() => {
  jest.clearAllMocks();
  api.reset();
  onlineManager.setOnline(true);
});

afterEach(async () => {
  cleanup();
  useSessionStore.setState(useSessionStore.getInitialState());
  await Promise.all([deleteToken(), clearLocalData()]);
  jest.useRealTimers();
});
