import { spawnSync } from 'node:child_process';

export const npmRun = (script, ...args) =>
  spawnSync('npm', ['run', '-s', script, '--', ...args], { encoding: 'utf8' });
