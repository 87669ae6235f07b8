import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

/** Returns the Android manifest path of every top-level package that has one. */
function findLibraryManifests(modulesDirectory: string): string[] {
  return readdirSync(modulesDirectory)
    .flatMap((name) => {
      const directory = path.join(modulesDirectory, name);
      return name.startsWith('@')
        ? findLibraryManifests(directory)
        : path.join(directory, 'android/src/main/AndroidManifest.xml');
    })
    .filter((manifestPath) => existsSync(manifestPath));
}

/**
 * Returns the sorted permissions of `buildType`. As in Gradle's manifest merger, manifests apply
 * from lowest to highest priority, and `tools:node="remove"` drops an earlier declaration.
 */
export async function getMergedPermissions(
  projectDirectory: string,
  buildType: 'debug' | 'release',
): Promise<string[]> {
  const manifestPaths = [
    ...findLibraryManifests(path.join(projectDirectory, 'node_modules')),
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    path.join(projectDirectory, `android/app/src/${buildType}/AndroidManifest.xml`),
  ];
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions].sort();
}
