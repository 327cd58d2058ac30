import multipart from '@fastify/multipart';
import { idParamsSchema, MAX_UPLOAD_BYTES, mediaQuerySchema, uploadedImageSchema } from '@renolark/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Api } from '../../platform/feature';
import { normalizeUpload } from '../../platform/images/normalize-upload';
import type { RateLimit } from '../../platform/rate-limiter';
import { isMediaOwner, readImage, storeImage } from './storage';
import { buildMediaUrl } from './urls';

const UPLOADS_PER_USER: RateLimit = { name: 'uploads_per_user', maxPerHour: 300 };
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createTooLargeError(): ApiError {
  return new ApiError('file_too_large', `file exceeds the limit of 12 MB (${MAX_UPLOAD_BYTES} bytes)`);
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file')
      throw new ApiError('invalid_request', 'multipart field "file" is required');
    const contents = await part.toBuffer();
    if (part.file.truncated) throw createTooLargeError();
    return contents;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', 'body must be complete multipart/form-data with a field "file"');
  }
}

export function registerMediaRoutes(api: Api, context: ServerContext): void {
  // throwFileSizeLimit misses a file whose last chunk ends at the limit; `truncated` is reliable.
  api.register(multipart, { throwFileSizeLimit: false, limits: { fileSize: MAX_UPLOAD_BYTES, parts: 10 } });

  const documentedSchema = { consumes: ['multipart/form-data'], body: z.object({ file: z.file() }) };
  api.post(
    '/media',
    { config: { documentedSchema }, schema: { response: { 201: uploadedImageSchema } } },
    async (request, reply) => {
      await context.rateLimiter.consume(UPLOADS_PER_USER, request.userId);
      const image = await normalizeUpload(await readUpload(request));
      const mediaId = await storeImage(context, request.userId, image);
      reply.status(201);
      return { url: buildMediaUrl(context.settings, mediaId), width: image.width, height: image.height };
    },
  );

  api.get(
    '/media/:id',
    {
      config: { isHiddenWithoutToken: true },
      schema: { params: idParamsSchema, querystring: mediaQuerySchema },
    },
    async ({ userId, params, query }, reply) => {
      if (!(await isMediaOwner(context.db, userId, params.id))) throw createNotFoundError('media', params.id);
      const contents = await readImage(context.files, params.id, query.size);
      // no-store keeps photos out of HTTP caches, which sign-out cannot clear.
      return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(contents);
    },
  );
}
