import { cp } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB holds about 9,000 cards. */
const DATABASE_SIZE_MB = 64;

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (fileConfig) => {
      const { projectRoot } = fileConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(projectRoot, 'plugins/xml'), path.join(resourceDirectory, 'xml'), {
        recursive: true,
      });
      return fileConfig;
    },
  ]);

const withBackupRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

/** Enlarges AsyncStorage's database and adds it to the system backup, since most learners have no account. */
const withAndroidStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withDatabaseSize, withBackupRuleFiles, withBackupRuleReferences]);

export default withAndroidStorage;
