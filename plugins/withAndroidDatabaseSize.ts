import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Sets the maximum size of AsyncStorage's SQLite database on Android. The default is 6 MB. */
const withAndroidDatabaseSize: ConfigPlugin<{ sizeInMegabytes: number }> = (
  config,
  { sizeInMegabytes },
) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });

export default withAndroidDatabaseSize;
