export type Environment = Record<string, string | undefined>;

/** The settings that point the real server at the stand-ins, with limits raised for local use. */
export function createStandInEnvironment(smtpUrl: string, modelUrl: string): Environment {
  return {
    LOG_LEVEL: 'warn',
    SECRET_KEY: 'renolark-development-only-secret-key',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Renolark <sign-in@renolark.test>',
    LANGUAGE_MODEL_URL: modelUrl,
    LANGUAGE_MODEL_NAME: 'stand-in',
    IMAGE_MODEL_URL: modelUrl,
    WORKER_CONCURRENCY: '250',
    MAX_OPEN_JOBS: '500',
    SIGN_INS_PER_CLIENT_PER_HOUR: '1000',
  };
}
