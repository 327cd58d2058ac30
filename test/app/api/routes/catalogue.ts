import { randomBytes, randomUUID } from 'node:crypto';

const createPictureUrl = () =>
  `${process.env.EXPO_PUBLIC_API_URL}/pictures/${randomBytes(16).toString('hex')}`;

export function createIdea(fields = {}) {
  return {
    id: randomUUID(),
    roomType: 'bathroom',
    title: 'Green shower',
    body: 'Glossy green squares line the shower.',
    imageUrl: createPictureUrl(),
    tags: ['Tiles'],
    costMinEur: 750,
    costMaxEur: 1600,
    year: 2027,
    proRequired: false,
    benefits: 'The glaze reflects the light.',
    caveats: 'Waterproof the wall first.',
    costNote: 'Tiles for 6 m².',
    labourNote: 'A careful beginner can do it.',
    wishText: 'Tile the shower in glossy green squares.',
    safetyWarnings: [],
    specialistNote: null,
    relatedGuides: [],
    ...fields,
  };
}

export function createGuide(fields = {}) {
  return {
    id: randomUUID(),
    title: 'Tile a floor',
    imageUrl: createPictureUrl(),
    roomType: 'bathroom',
    additionalRoomTypes: [],
    difficulty: 'medium',
    durationHours: 14,
    durationNote: 'Wait 24 hours before grouting.',
    proRequired: false,
    introduction: 'Good tiling is mostly planning.',
    tools: ['Notched trowel'],
    materials: ['Flexible adhesive'],
    steps: [{ order: 1, title: 'Prime', text: 'Roll on one even coat.', imageUrl: null }],
    tips: ['Keep spare tiles.'],
    safetyWarnings: [],
    materialRules: [],
    ...fields,
  };
}

export function registerRoutes(api) {
  const { records } = api;
  records.ideas = [];
  records.guides = [];
  const findRecord = (items, { params }) =>
    items.find(({ id }) => id === params.id) ?? api.throwError('not_found');

  api.setRoute('GET /ideas', () => ({ items: records.ideas, nextCursor: null }));
  api.setRoute('GET /ideas/trending', () => ({ items: records.ideas, nextCursor: null }));
  api.setRoute('GET /ideas/:id', (request) => findRecord(records.ideas, request));
  api.setRoute('GET /guides', () => ({ items: records.guides, nextCursor: null }));
  api.setRoute('GET /guides/:id', (request) => findRecord(records.guides, request));
}
