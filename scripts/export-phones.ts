// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import { join } from 'node:path';
import { runExpo } from './expo';
import { DIST } from './paths';

// The Hermes compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', join(DIST, 'phones'), ...bytecode]);
