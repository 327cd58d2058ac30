export function registerRoutes(api) {
  api.records.subscription = {
    plan: 'basic',
    status: 'active',
    provider: 'app_store',
    periodStart: '2030-05-03T12:00:00.000Z',
    periodEnd: '2030-06-03T12:00:00.000Z',
    cancelAtPeriodEnd: false,
    nextPlan: null,
    makeoversUsed: 6,
    analysesUsed: 0,
  };
  api.setRoute('GET /subscription', () => api.records.subscription);
  // A dev receipt is JSON that holds the subscription's fields.
  api.setRoute('POST /subscription/receipt', ({ body }) =>
    Object.assign(api.records.subscription, JSON.parse(body.receipt)),
  );
}
