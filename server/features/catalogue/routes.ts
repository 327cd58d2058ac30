import {
  createPageSchema,
  guideSchema,
  ideaSchema,
  ideaSummarySchema,
  idParamsSchema,
  mediaQuerySchema,
  pictureParamsSchema,
} from '@renolark/contract';
import type { ServerContext } from '../../platform/context';
import type { Api } from '../../platform/feature';
import { getGuide, listGuides } from './guides';
import { getIdea, listIdeas, listTrendingIdeas } from './ideas';
import { loadPictureRendition } from './pictures';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

/** Each list is one page, because the app filters it locally and keeps it for offline use. */
export function registerCatalogueRoutes(api: Api, context: ServerContext): void {
  const ideaListOptions = { schema: { response: { 200: createPageSchema(ideaSummarySchema) } } };

  api.get('/ideas', ideaListOptions, async () => ({ items: await listIdeas(context), nextCursor: null }));

  api.get('/ideas/trending', ideaListOptions, async () => ({
    items: await listTrendingIdeas(context),
    nextCursor: null,
  }));

  api.get('/ideas/:id', { schema: { params: idParamsSchema, response: { 200: ideaSchema } } }, ({ params }) =>
    getIdea(context, params.id),
  );

  api.get('/guides', { schema: { response: { 200: createPageSchema(guideSchema) } } }, async () => ({
    items: await listGuides(context),
    nextCursor: null,
  }));

  api.get(
    '/guides/:id',
    { schema: { params: idParamsSchema, response: { 200: guideSchema } } },
    ({ params }) => getGuide(context, params.id),
  );

  api.get(
    '/pictures/:contentHash',
    { config: { isPublic: true }, schema: { params: pictureParamsSchema, querystring: mediaQuerySchema } },
    async ({ params, query }, reply) => {
      const contents = await loadPictureRendition(context.db, params.contentHash, query.size);
      return reply.type('image/webp').header('cache-control', IMMUTABLE_CACHE_CONTROL).send(contents);
    },
  );
}
