import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { Touchable } from "@/lib/components/touchable";
import { getDisplayTitle } from "@/lib/library/display-title";
import { usePassagePhotos } from "@/lib/store/use-passage-photos";
import { RADIUS } from "@/lib/theme/theme";
import type { PassageScreenProps } from "./passage-route";

const ZOOM_FACTOR = 2.5;

function Photo({ uri, label }: { uri: string; label: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const width = isZoomed ? viewportWidth * ZOOM_FACTOR : viewportWidth;
  return (
    <ScrollView
      horizontal
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.viewport}
    >
      <Touchable aria-label={label} aria-expanded={isZoomed} onPress={() => setIsZoomed(!isZoomed)}>
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="memory"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ width, aspectRatio, borderRadius: RADIUS.surface }}
        />
      </Touchable>
    </ScrollView>
  );
}

export function PhotosScreen({ passage }: PassageScreenProps): ReactNode {
  const { t } = useTranslation("passage");
  const uris = usePassagePhotos(passage.id);
  return (
    <Screen>
      <TopBar />
      <ScreenScroll tabIndex={0}>
        <ScreenTitle title={t("photo.title")} subtitle={getDisplayTitle(passage)} />
        {uris.map((uri, index) => (
          <Photo key={uri} uri={uri} label={t("photo.label", { number: index + 1 })} />
        ))}
        <AppText variant="caption" color="textMuted">
          {t("photo.note")}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
});
