import { randomInt } from 'node:crypto';
import { PHOTO_ASPECT_RATIO } from '@renolark/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import { encodeGeneratedImage, type EncodedImage, type ImageSize } from '../images/encode';
import { ModelError } from './model-error';
import { parseModelJson, sendModelRequest, type ModelEndpoint } from './model-request';

export interface ImageModelOptions extends ModelEndpoint {
  size: ImageSize;
  stepCount?: number;
}

export interface ImageModel {
  /** The exact size that `editImage` requires of `jpeg`. */
  inputSize: ImageSize;
  editImage(jpeg: Buffer, prompt: string, signal: AbortSignal): Promise<EncodedImage>;
}

const imageSchema = z.object({ b64_json: z.string() });
const editResponseSchema = z.object({ data: z.tuple([imageSchema], imageSchema) });

// A response takes about 10 MB while it is decoded; the others wait in their sockets.
const limitDecoding = pLimit(2);

async function decodeResponse(response: Response, width: number): Promise<EncodedImage> {
  // The body is ASCII. As latin1 it stays off the JavaScript heap, and is freed much sooner.
  const body = Buffer.from(await response.arrayBuffer()).toString('latin1');
  const [image] = parseModelJson(body, editResponseSchema).data;
  const size = { width, height: Math.round(width / PHOTO_ASPECT_RATIO) };
  try {
    return await encodeGeneratedImage(Buffer.from(image.b64_json, 'base64'), size);
  } catch {
    throw new ModelError('model_error', 'data[0].b64_json is not a decodable image');
  }
}

/** Calls `POST /v1/images/edits`. */
export function createImageModel({ size, stepCount, ...endpoint }: ImageModelOptions): ImageModel {
  return {
    inputSize: size,
    editImage(jpeg, prompt, signal) {
      const body = new FormData();
      body.set('image', new Blob([jpeg], { type: 'image/jpeg' }), 'room.jpg');
      // sd-server reads generation settings from a tag in the prompt.
      body.set('prompt', prompt.replace(/[<>]/g, ''));
      body.set('size', `${size.width}x${size.height}`);
      body.set('n', '1');
      body.set('output_format', 'png');
      body.set('seed', String(randomInt(2 ** 31)));
      if (endpoint.model) body.set('model', endpoint.model);
      if (stepCount) body.set('num_inference_steps', String(stepCount));
      return sendModelRequest({
        endpoint,
        path: '/v1/images/edits',
        body,
        signal,
        readResponse: (response) => limitDecoding(() => decodeResponse(response, size.width)),
      });
    },
  };
}
