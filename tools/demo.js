import {execSync} from 'node:child_process';
import {serve} from './serve';

console.log('Building the browser app…');
execSync('npm run --silent build:web', {stdio: 'inherit'});
serve({port: Number(process.env.PORT ?? 8080)}).then(
  ({url}) => console.log(`Pupil Gauge is at ${url}`),
  (error) => {
    console.error(`${error.message}. Choose another port with PORT.`);
    process.exitCode = 1;
  },
);
