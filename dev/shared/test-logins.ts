export const TEST_LOGINS = {
  noPlan: { email: 'new@renolark.test', label: 'No plan' },
  basic: { email: 'basic@renolark.test', label: 'Basic, 19 makeovers used' },
  pro: { email: 'pro@renolark.test', label: 'Pro, with work under way' },
  pastDue: { email: 'pastdue@renolark.test', label: 'Payment failed' },
};
