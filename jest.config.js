const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/app/support/native-mocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/lifecycle.ts'],
});

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 120_000 };
