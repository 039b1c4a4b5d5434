import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const DATABASE_SIZE_MB = 64;

/** Raises the size limit of AsyncStorage's Android database from the default of 6 MB. */
const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withStorageSize;
