import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** Android caps AsyncStorage at 6 MB by default, which a few dozen passages would fill. */
const ASYNC_STORAGE_SIZE_MB = 1024;

export default function configureApp({ config }: ConfigContext): ExpoConfig {
  return withGradleProperties(config as ExpoConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}
