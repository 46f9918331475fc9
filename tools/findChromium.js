const {existsSync} = require('node:fs');
const {chromium} = require('@playwright/test');
const which = require('which');

/** The browser for tests and tools: $CHROMIUM, else one on the PATH, else Playwright's own. */
function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, {nothrow: true}));
  return [process.env.CHROMIUM, ...onPath, chromium.executablePath()].find((file) => file && existsSync(file));
}

/** Playwright launch options for that browser, with its own background traffic off. */
function chromiumOptions(args = []) {
  return {executablePath: findChromium(), args: ['--disable-quic', '--disable-background-networking', ...args]};
}

module.exports = {findChromium, chromiumOptions};
