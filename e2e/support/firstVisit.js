import {readFileSync} from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {DIST} from '../../tools/serve';

/** Runs in the page, ahead of the app: notes when the first screen and Ready first show. */
export function watchMilestones() {
  new MutationObserver(() => {
    const find = (id) => document.querySelector(`[data-testid="${id}"]`);
    window.firstScreenMs ??= find('onboarding.next') && performance.now();
    window.readyMs ??= find('measure.status')?.textContent === 'Ready' ? performance.now() : null;
  }).observe(document, {subtree: true, childList: true, characterData: true});
}

/** The kilobytes, gzipped, of the files that a watched `page` asked for before its first screen. */
export async function firstScreenKb(page) {
  const urls = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap(({name, startTime}) => (startTime < window.firstScreenMs ? name : [])),
  );
  const files = ['index.html', ...urls.map((url) => new URL(url).pathname)];
  return files.reduce((sum, file) => sum + gzipSync(readFileSync(path.join(DIST, file))).length, 0) / 1000;
}
