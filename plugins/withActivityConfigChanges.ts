import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const CONFIG_CHANGES = [
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
];

/**
 * Keeps the main Activity alive when a display or language setting changes. Android otherwise
 * recreates it, and expo-speech shuts its engine down when the Activity is destroyed.
 */
const withActivityConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const existingChanges = attributes['android:configChanges']?.split('|') ?? [];
    const mergedChanges = new Set([...existingChanges, ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...mergedChanges].join('|');
    return modConfig;
  });

export default withActivityConfigChanges;
