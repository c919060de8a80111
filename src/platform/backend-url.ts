import Config from 'react-native-config';

const LOCAL_BACKEND_URL = 'http://localhost:4000';

/** Only debug builds use the default: Gradle and Xcode require BACKEND_URL for a release. */
export function getBackendUrl(): string {
  return Config.BACKEND_URL || LOCAL_BACKEND_URL;
}
