import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { DEV_BAR_HEIGHT } from '../../dev/layout.js';
import { findChromium } from '../../scripts/findChromium.js';

export const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');

/** Returns the viewport in which the app, above the dev bar, measures `width` by `height`. */
export function getViewport(width, height) {
  return { width, height: height + DEV_BAR_HEIGHT };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: getViewport(390, 844),
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

export function getLaunchOptions() {
  return { executablePath: findChromium() };
}

/** Serves a web export on a free loopback port. */
export async function serveDirectory(directory) {
  const server = createServer(sirv(directory, { dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
