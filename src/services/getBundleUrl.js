import { TurboModuleRegistry } from 'react-native';

/** Returns the URL of the running bundle: Metro's, or that of a local file. */
export function getBundleUrl() {
  return TurboModuleRegistry.getEnforcing('SourceCode').getConstants()
    .scriptURL;
}
