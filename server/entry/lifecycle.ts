import { createServerContext, type ServerContext } from '../platform/context';
import { createProviders } from '../platform/providers';
import { parseSettings, SettingsError, settingsSchema } from '../platform/settings';

export function createProductionContext(): Promise<ServerContext> {
  const settings = parseSettings(settingsSchema, process.env);
  return createServerContext(settings, createProviders(settings));
}

export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  });
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
