import { withPodfileProperties, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Compiles iOS modules from node_modules. Expo can otherwise link a precompiled AsyncStorage
 * framework, which does not contain the fix in patches/. Remove this plugin with that patch.
 */
const withoutIosPrecompiledModules: ConfigPlugin = (config) =>
  withPodfileProperties(config, (modConfig) => {
    modConfig.modResults.EXPO_USE_PRECOMPILED_MODULES = 'false';
    return modConfig;
  });

export default withoutIosPrecompiledModules;
