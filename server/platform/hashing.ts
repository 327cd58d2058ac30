import { createHmac } from 'node:crypto';

export function computeHmac(secretKey: string, text: string): string {
  return createHmac('sha256', secretKey).update(text).digest('base64url');
}
