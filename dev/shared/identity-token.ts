import { emailSchema } from '@renolark/contract';
import { z } from 'zod';

/** A dev identity token is this object as unsigned JSON. */
export const devIdentitySchema = z.object({
  subject: z.string(),
  email: emailSchema.nullable(),
  nonce: z.string(),
});

export type DevIdentity = z.infer<typeof devIdentitySchema>;
