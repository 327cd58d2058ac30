export const TEST_SESSION = {
  token: 'test-token',
  user: { id: '6f1f5a52-3c5e-4a39-9d0c-1f3a4b5c6d7e', email: 'anna@example.com' },
};

export function registerRoutes(api) {
  api.records.account = { ...TEST_SESSION.user, identities: [] };
  api.setRoute('GET /account', () => api.records.account);
  api.setRoute('DELETE /account', () => undefined);
  api.setRoute('GET /auth/providers', () => ({ providers: ['apple', 'google'] }));
  api.setRoute('POST /auth/nonce', () => ({ nonce: 'test-nonce' }));
  api.setRoute('POST /auth/apple', () => TEST_SESSION);
  api.setRoute('POST /auth/google', () => TEST_SESSION);
  api.setRoute('POST /auth/otp/request', () => undefined);
  api.setRoute('POST /auth/otp/verify', () => TEST_SESSION);
  api.setRoute('POST /auth/sign-out', () => undefined);
}
