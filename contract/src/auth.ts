import { z } from 'zod';
import { idSchema } from './common';

export const OTP_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const otpRequestSchema = z.object({ email: emailSchema });

export const otpVerifySchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${OTP_CODE_LENGTH}}$`), `must be ${OTP_CODE_LENGTH} digits`),
});

/** `email` is null when an identity provider supplied no verified address. */
export const userSchema = z.object({ id: idSchema, email: z.string().nullable() });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
