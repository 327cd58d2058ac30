import { randomUUID } from 'node:crypto';
import { TYPICAL_ROOM_SIZES } from '@renolark/contract';

export const createMediaUrl = () => `${process.env.EXPO_PUBLIC_API_URL}/media/${randomUUID()}`;

export function createMaterialItem(fields = {}) {
  const link = { retailerId: randomUUID(), name: 'OBI', url: 'https://www.obi.de/search/Bodenfliesen/' };
  return {
    id: randomUUID(),
    name: 'Grey floor tiles',
    category: 'tiles',
    quantity: 5,
    unit: 'box',
    packSize: '1.44 m²',
    unitPriceEur: 40,
    costMinEur: 110,
    costMaxEur: 400,
    retailerId: link.retailerId,
    productUrl: link.url,
    retailerLinks: [link],
    isCompanion: false,
    priceBookKey: 'floor_tiles',
    takeoff: {
      method: 'area',
      uses: [{ surface: 'floor', share: 1, consumption: 1 }],
      wastePercent: 10,
      amountUnit: 'm²',
      amountPerPack: 1.44,
      stripLayout: null,
    },
    ...fields,
  };
}

export function createMakeover(fields = {}) {
  return {
    id: randomUUID(),
    projectId: null,
    roomType: 'bathroom',
    wishText: 'Grey tiles on the floor',
    sourceImageUrl: createMediaUrl(),
    resultImageUrl: createMediaUrl(),
    quality: 'standard',
    status: 'done',
    errorCode: null,
    createdAt: new Date().toISOString(),
    roomSize: TYPICAL_ROOM_SIZES.bathroom,
    isRoomSizeTypical: true,
    materials: [createMaterialItem()],
    safetyWarnings: [],
    asbestosNote: null,
    ...fields,
  };
}

export function registerRoutes(api) {
  const { records } = api;
  records.makeovers = [];
  const findMakeover = ({ params }) =>
    records.makeovers.find(({ id }) => id === params.id) ?? api.throwError('not_found');

  api.setRoute('POST /media', () => ({ url: createMediaUrl(), width: 2048, height: 1536 }));
  api.setRoute('POST /safety/check', () => ({ safetyWarnings: [] }));
  api.setRoute('POST /makeovers', ({ body: { roomType, wishText, sourceImageUrl, projectId } }) => {
    records.makeovers.unshift(
      createMakeover({
        roomType,
        wishText,
        sourceImageUrl,
        projectId,
        status: 'queued',
        resultImageUrl: null,
      }),
    );
    return records.makeovers[0];
  });
  api.setRoute('GET /makeovers', () => ({ items: records.makeovers, nextCursor: null }));
  api.setRoute('GET /makeovers/:id', findMakeover);
  api.setRoute('PATCH /makeovers/:id', (request) => Object.assign(findMakeover(request), request.body));
  api.setRoute('DELETE /makeovers/:id', ({ params }) => {
    records.makeovers = records.makeovers.filter(({ id }) => id !== params.id);
  });
  api.setRoute('POST /makeovers/:id/report', () => undefined);
}
