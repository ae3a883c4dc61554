import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DOWNLOADS_FOLDER } from '../src/core/services/storage';

const exclusions = [
  `<exclude domain="file" path="${DOWNLOADS_FOLDER}"/>`,
  '<exclude domain="root" path="app_webview"/>',
].join('');

const rules = {
  // Android 11 and older.
  backup_rules: `<full-backup-content>${exclusions}</full-backup-content>`,
  extraction_rules: `<data-extraction-rules><cloud-backup>${exclusions}</cloud-backup></data-extraction-rules>`,
};

/**
 * Keeps downloaded files out of Android's backup. Above 25 MB it would back up nothing at all, and
 * a new phone would start without the favourites.
 */
export const withBackupRules: ConfigPlugin = (config) => {
  const pointed = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/extraction_rules',
    });
    return mod;
  });
  return withDangerousMod(pointed, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(rules)) {
        await writeFile(path.join(folder, `${name}.xml`), xml);
      }
      return mod;
    },
  ]);
};
