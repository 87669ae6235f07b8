import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Sets color attributes of the Android app theme, keyed by attribute name. They style native views
 * that JavaScript cannot reach, such as the frame of the time picker dialog.
 */
const withAndroidThemeColors: ConfigPlugin<Record<string, string>> = (config, colorsByAttribute) =>
  withAndroidStyles(config, (modConfig) => {
    for (const [name, value] of Object.entries(colorsByAttribute)) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name,
        value,
      });
    }
    return modConfig;
  });

export default withAndroidThemeColors;
