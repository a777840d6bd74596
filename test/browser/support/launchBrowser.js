import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    process.env.PATH.split(delimiter).map(directory => join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(
        ', ',
      )}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Only the test server's address resolves.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      // Without hinting, glyphs have the fractional widths that they have on a phone.
      '--font-render-hinting=none',
    ],
  });
}
