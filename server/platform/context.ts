import { randomUUID } from 'node:crypto';
import type { ImageQuality } from '@renolark/contract';
import { createDatabase, createPool, type Database } from './database';
import type { FileStore } from './files/file-store';
import { createLocalFileStore } from './files/local-file-store';
import { createS3FileStore } from './files/s3-file-store';
import { createLogger, type Logger } from './logger';
import { createSmtpMailer, type Mailer } from './mailer';
import { createImageModel, type ImageModel, type ImageModelOptions } from './models/image-model';
import { createLanguageModel, type LanguageModel } from './models/language-model';
import type { Providers } from './providers';
import { createRateLimiter, type RateLimiter } from './rate-limiter';
import { SettingsError, type Settings } from './settings';

/** The adapters that features run on. One context serves one API or worker process. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  db: Database;
  rateLimiter: RateLimiter;
  files: FileStore;
  mailer: Mailer;
  languageModel: LanguageModel;
  imageModels: Record<ImageQuality, ImageModel>;
  providers: Providers;
  close(): Promise<void>;
}

async function openFileStore(settings: Settings): Promise<FileStore> {
  const {
    S3_BUCKET_URL: bucketUrl,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  const files =
    bucketUrl && accessKeyId && secretAccessKey
      ? createS3FileStore({ bucketUrl, region: settings.S3_REGION, accessKeyId, secretAccessKey })
      : createLocalFileStore(settings.MEDIA_DIR);
  const probeKey = `write-probe-${randomUUID()}`;
  try {
    await files.put(probeKey, Buffer.from(probeKey));
    await files.delete(probeKey);
  } catch (error) {
    const settingName = bucketUrl ? 'S3_BUCKET_URL' : 'MEDIA_DIR';
    throw new SettingsError(`${settingName} is not writable: ${String(error)}`);
  }
  return files;
}

function createImageModels(settings: Settings): Record<ImageQuality, ImageModel> {
  const standard: ImageModelOptions = {
    url: settings.IMAGE_MODEL_URL,
    model: settings.IMAGE_MODEL_NAME,
    apiKey: settings.IMAGE_MODEL_API_KEY,
    size: settings.IMAGE_MODEL_SIZE,
    stepCount: settings.IMAGE_MODEL_STEPS,
  };
  // A separate server inherits nothing, so that the standard server's key is never sent to it.
  const inherited: Partial<ImageModelOptions> = settings.HIGH_IMAGE_MODEL_URL ? {} : standard;
  const high: ImageModelOptions = {
    url: settings.HIGH_IMAGE_MODEL_URL ?? standard.url,
    model: settings.HIGH_IMAGE_MODEL_NAME ?? inherited.model,
    apiKey: settings.HIGH_IMAGE_MODEL_API_KEY ?? inherited.apiKey,
    size: settings.HIGH_IMAGE_MODEL_SIZE,
    stepCount: settings.HIGH_IMAGE_MODEL_STEPS ?? inherited.stepCount,
  };
  return { standard: createImageModel(standard), high: createImageModel(high) };
}

export async function createServerContext(
  settings: Settings,
  providers: Providers,
  logger: Logger = createLogger(settings.LOG_LEVEL),
): Promise<ServerContext> {
  const files = await openFileStore(settings);
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  const rateLimiterPool = createPool(settings.DATABASE_URL, 2, logger);
  const reasoningEffort = settings.LANGUAGE_MODEL_REASONING_EFFORT;
  return {
    settings,
    logger,
    providers,
    files,
    db: createDatabase(pool),
    rateLimiter: createRateLimiter(rateLimiterPool, settings.SECRET_KEY),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    languageModel: createLanguageModel(
      {
        url: settings.LANGUAGE_MODEL_URL,
        model: settings.LANGUAGE_MODEL_NAME,
        apiKey: settings.LANGUAGE_MODEL_API_KEY,
      },
      reasoningEffort === 'omit' ? undefined : reasoningEffort,
    ),
    imageModels: createImageModels(settings),
    async close() {
      await Promise.all([pool.end(), rateLimiterPool.end()]);
    },
  };
}
