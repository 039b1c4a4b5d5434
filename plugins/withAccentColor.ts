import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;

const COLOR_NAME = 'colorAccent';

const withDayColor: ConfigPlugin<string> = (config, value) =>
  withAndroidColors(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  });

const withNightColor: ConfigPlugin<string> = (config, value) =>
  withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  });

const withThemeAttribute: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });

/**
 * Sets the Android theme's accent, which colors the date dialog and the text selection handles.
 * The date picker's own plugin can also set it, but forces a light dialog in dark mode.
 */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) =>
  withPlugins(config, [[withDayColor, light], [withNightColor, dark], withThemeAttribute]);

export default withAccentColor;
