import { randomInt } from 'node:crypto';
import { OTP_CODE_LENGTH } from '@renolark/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { otpCodes } from '../../db/schema/auth';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { addSecondsToNow } from '../../platform/database';
import { computeHmac } from '../../platform/hashing';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

/** Replaces any earlier code for `email`. It does not look the address up, so it reveals no account. */
export async function sendOtpCode(
  { db, mailer, settings, logger }: ServerContext,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** OTP_CODE_LENGTH)).padStart(OTP_CODE_LENGTH, '0');
  const state = {
    codeHash: computeHmac(settings.SECRET_KEY, `${email} ${code}`),
    attemptCount: 0,
    isUsed: false,
    expiresAt: addSecondsToNow(CODE_LIFETIME_MINUTES * 60),
  };
  await db
    .insert(otpCodes)
    .values({ emailHash: computeHmac(settings.SECRET_KEY, email), ...state })
    .onConflictDoUpdate({ target: otpCodes.emailHash, set: state });
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Renolark code`,
      text: [
        `Your Renolark sign-in code is ${code}.`,
        `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this e-mail.",
      ].join('\n\n'),
    });
  } catch (error) {
    // An SMTP error message can quote the recipient, so only its code is logged.
    logger.error({ smtpErrorCode: (error as NodeJS.ErrnoException).code }, 'mail delivery failed');
    throw new ApiError('mail_unavailable', 'SMTP server did not accept the message');
  }
}

/** Counts the attempt and consumes the code in one statement, so parallel guesses cannot exceed the limit. */
export async function consumeOtpCode(
  { db, settings }: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const codeHash = computeHmac(settings.SECRET_KEY, `${email} ${code}`);
  const [result] = await db
    .update(otpCodes)
    .set({
      attemptCount: sql`${otpCodes.attemptCount} + 1`,
      isUsed: sql`${otpCodes.attemptCount} < ${MAX_ATTEMPTS} AND ${otpCodes.codeHash} = ${codeHash}`,
    })
    .where(
      and(
        eq(otpCodes.emailHash, computeHmac(settings.SECRET_KEY, email)),
        eq(otpCodes.isUsed, false),
        gt(otpCodes.expiresAt, sql`now()`),
      ),
    )
    .returning({ isUsed: otpCodes.isUsed, attemptCount: otpCodes.attemptCount });

  if (!result) throw new ApiError('code_expired', 'code is expired, already used or was never requested');
  if (result.isUsed) return;
  if (result.attemptCount >= MAX_ATTEMPTS) {
    throw new ApiError('too_many_attempts', `code is locked after ${MAX_ATTEMPTS} incorrect attempts`);
  }
  throw new ApiError('code_incorrect', 'code does not match');
}
