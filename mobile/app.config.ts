import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidStyles, withGradleProperties } from "expo/config-plugins";

/** Android caps AsyncStorage at 6 MB by default, which a few dozen passages would fill. */
const ASYNC_STORAGE_SIZE_MB = 1024;
const TEXT_VIEW_STYLE = { name: "Widget.App.TextView", parent: "Widget.AppCompat.TextView" };

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

/**
 * React Native measures text by glyph advances, but Android 15 breaks lines by glyph bounds, which
 * can wrap the end of a text out of its view: https://github.com/facebook/react-native/issues/53286
 */
function withAdvanceBasedLineBreaks(config: ExpoConfig): ExpoConfig {
  const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: TEXT_VIEW_STYLE,
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: "35",
    });
    stylesConfig.modResults = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:textViewStyle",
      value: `@style/${TEXT_VIEW_STYLE.name}`,
    });
    return stylesConfig;
  });
}

export default function configureApp({ config }: ConfigContext): ExpoConfig {
  return withAdvanceBasedLineBreaks(withAsyncStorageSize(config as ExpoConfig));
}
