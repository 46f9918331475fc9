// As much of a release as needs neither Xcode nor the Android SDK: link, generate, bundle, compile and start it.
import path from 'node:path';
import {buildBundle, checkCodegen, checkLinking, compileBundle, ROOT} from './bundle/build';
import {writeInputs} from './bundle/inputs';
import {launch, LAUNCHES} from './bundle/launch';
import {PLATFORMS} from './native/checks';
import {namedHermes} from './native/namedHermes';

async function checkPlatform(platform, hermes) {
  const folder = path.join(ROOT, 'build', platform);
  const bundle = await buildBundle(platform, 'index.js', folder);
  console.log(`${platform}: ${await compileBundle(bundle)}`);
  const inputs = await writeInputs(bundle);
  for (const vm of hermes ? [null, hermes] : [null]) {
    for (const name of LAUNCHES) {
      console.log(`${platform} on ${vm ? 'Hermes' : 'Node'}: ${await launch(name, inputs, vm)}`);
    }
  }
}

function report(error) {
  console.error(error.message);
  process.exitCode = 1;
}

async function main() {
  const hermes = namedHermes();
  console.log(`autolinking: ${await checkLinking()}`);
  console.log(`codegen: ${await checkCodegen()}`);
  await Promise.all(PLATFORMS.map((platform) => checkPlatform(platform, hermes).catch(report)));
}

main().catch(report);
