import { randomUUID } from 'node:crypto';
import { createMaterialItem, createMediaUrl } from './makeovers';

export function createAnalysis(fields = {}) {
  return {
    id: randomUUID(),
    imageUrl: createMediaUrl(),
    status: 'done',
    errorCode: null,
    title: 'Calm grey bathroom',
    description: 'Large tiles keep it calm.',
    roomType: 'bathroom',
    colors: ['#D2B48C', '#2F5D3A'],
    costMinEur: 155,
    costMaxEur: 550,
    createdAt: new Date().toISOString(),
    materials: [
      createMaterialItem(),
      createMaterialItem({ name: 'Round mirror', costMinEur: 45, costMaxEur: 150 }),
    ],
    safetyWarnings: [],
    asbestosNote: null,
    ...fields,
  };
}

export function registerRoutes(api) {
  const { records } = api;
  records.analyses = [];
  api.setRoute('POST /analyses', ({ body: { imageUrl } }) => {
    records.analyses.unshift(createAnalysis({ imageUrl, status: 'generating' }));
    return records.analyses[0];
  });
  api.setRoute('GET /analyses', () => ({ items: records.analyses, nextCursor: null }));
  api.setRoute(
    'GET /analyses/:id',
    ({ params }) => records.analyses.find(({ id }) => id === params.id) ?? api.throwError('not_found'),
  );
  api.setRoute('DELETE /analyses/:id', ({ params }) => {
    records.analyses = records.analyses.filter(({ id }) => id !== params.id);
  });
}
