import path from 'node:path';
import {check, run} from './build';

/** Each is a process of its own: see phone/index.js. */
export const LAUNCHES = ['modules', 'camera', 'newUser', 'everyRoute'];

/** Starts a bundle on a Hermes VM, or without one in Node. Resolves to what the launch did, and rejects with its errors. */
export async function launch(name, {platform, script, input, source, bytecode}, hermes) {
  const output = hermes
    ? await run(hermes, ['-Xhermes-internal-test-methods', '-w', script, '--', name, input, bytecode])
    : await run(process.execPath, [path.join(__dirname, 'inNode.js'), script, name, input, source]);
  const lines = output.trim().split('\n').filter(Boolean).map(JSON.parse);
  const errors = [...new Set(lines.map(({error}) => error).filter(Boolean))];
  const done = lines.find((line) => line.done)?.done;
  check(`${platform} on ${hermes ? 'Hermes' : 'Node'}`, done || errors.length ? errors : [`${name} never finished`]);
  return done;
}
