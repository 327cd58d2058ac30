import { z } from 'zod';
import { countField, httpUrlField, secondsField } from './fields';
import { modelFields } from './model-fields';
import { PROVIDER_SETTING_GROUPS, providerFields } from './provider-fields';

const SETTING_GROUPS = [
  ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ...PROVIDER_SETTING_GROUPS,
];

function reportIncompleteGroups(values: Record<string, unknown>, context: z.RefinementCtx): void {
  for (const names of SETTING_GROUPS) {
    const presentName = names.find((name) => values[name] !== undefined);
    if (!presentName) continue;
    for (const missingName of names.filter((name) => values[name] === undefined)) {
      context.addIssue({ code: 'custom', path: [missingName], message: `is required with ${presentName}` });
    }
  }
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export const settingsSchema = databaseSettingsSchema
  .extend({
    DATABASE_POOL_SIZE: countField.default(10),
    HOST: z.string().default('localhost'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrlField,
    TRUSTED_PROXIES: z.string().optional(),
    SECRET_KEY: z.string().min(32),

    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),

    MEDIA_DIR: z.string().default('.data/media'),
    S3_BUCKET_URL: httpUrlField.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),

    ...modelFields,
    ...providerFields,

    WORKER_CONCURRENCY: countField.default(4),
    MAX_OPEN_JOBS: countField.default(12),
    JOB_DEADLINE_SECONDS: secondsField.default(90),
    JOB_LEASE_SECONDS: secondsField.default(10),
    CHAT_DEADLINE_SECONDS: secondsField.default(45),
    SIGN_INS_PER_CLIENT_PER_HOUR: countField.default(60),
  })
  .superRefine(reportIncompleteGroups, { when: () => true });

export type Settings = z.infer<typeof settingsSchema>;

/** A start-up failure that the operator can fix; its message is printed without a stack trace. */
export class SettingsError extends Error {}

/** Treats an empty variable as unset, and reports every invalid variable in one `SettingsError`. */
export function parseSettings<Parsed>(
  schema: z.ZodType<Parsed>,
  environment: Record<string, string | undefined>,
): Parsed {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SettingsError(['Invalid settings:', ...lines].join('\n'));
}
