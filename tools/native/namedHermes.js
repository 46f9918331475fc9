import {spawnSync} from 'node:child_process';
import path from 'node:path';

/** The Hermes VM that `HERMES` names, or null when it names none. No package holds the one that phones run. */
export function namedHermes() {
  if (!process.env.HERMES) {
    return null;
  }
  const hermes = path.resolve(process.env.HERMES);
  if (spawnSync(hermes, ['-version']).status !== 0) {
    throw new Error(`HERMES names ${hermes}, which does not run on this machine.`);
  }
  return hermes;
}
