import { NativeModules } from 'react-native';

// notifee reads its native module when it is imported, and keeps that object.
NativeModules.NotifeeApiModule = { addListener() {}, removeListeners() {} };

export function installNativeModule(nativeModule) {
  Object.assign(NativeModules.NotifeeApiModule, nativeModule);
}
