import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The app's configuration, with the web platform added and without its native build settings. */
export default function createDevConfig({ projectRoot }) {
  const { expo } = JSON.parse(readFileSync(path.join(projectRoot, '../app.json'), 'utf8'));
  const { name, slug, version, orientation, userInterfaceStyle, primaryColor } = expo;
  return {
    name,
    slug,
    version,
    orientation,
    userInterfaceStyle,
    primaryColor,
    platforms: [...expo.platforms, 'web'],
    web: { favicon: '../assets/brand/favicon.png' },
  };
}
