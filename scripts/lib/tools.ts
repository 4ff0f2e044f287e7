import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inProject } from './paths';

/** Runs React Native's command line, and returns what it printed. */
export function reactNative(...args: string[]): string {
  const cli = inProject('node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: inProject(),
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** A folder that is removed when the process ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'lakeside-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
