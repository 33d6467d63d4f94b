import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { MOBILE_APP } from './paths';

/** Runs Expo's command line on the app, with no network and no telemetry. */
export function runExpo(args: string[]): void {
  const expo = createRequire(join(MOBILE_APP, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, ...args], {
    cwd: MOBILE_APP,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}
