import pageAsset from "@chiosa/reader/page.html";
import { useAssets } from "expo-asset";
import { useEffect, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import type { PageListener } from "../client/page-session";

type Props = { ref: Ref<WebView>; listener: PageListener };

/** An invisible WebView that loads the reader's page from the app's own files. */
export function ReaderWebView({ ref, listener }: Props): ReactNode {
  const [assets, assetError] = useAssets(pageAsset);
  const pageUri = assets?.[0]?.localUri;

  useEffect(() => {
    if (assetError) listener.onError(assetError);
  }, [assetError, listener]);

  function handleProcessExit(): void {
    listener.onError(new Error("The process of the reader's WebView was terminated."));
  }

  if (!pageUri) return null;
  return (
    <View style={styles.container} aria-hidden>
      <WebView
        ref={ref}
        source={{ uri: pageUri }}
        originWhitelist={["file://*"]}
        allowFileAccess
        onMessage={({ nativeEvent }) => listener.onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => listener.onError(new Error(nativeEvent.description))}
        onContentProcessDidTerminate={handleProcessExit}
        onRenderProcessGone={handleProcessExit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps a size and stays in the window, since iOS suspends a WebView that is not displayed.
  container: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
