export const TEST_SESSION = {
  token: 'test-token',
  user: { id: '6f1f5a52-3c5e-4a39-9d0c-1f3a4b5c6d7e', email: 'anna@example.com' },
};

export function registerRoutes(api) {
  api.setRoute('POST /auth/otp/request', () => undefined);
  api.setRoute('POST /auth/otp/verify', () => TEST_SESSION);
  api.setRoute('POST /auth/sign-out', () => undefined);
}
