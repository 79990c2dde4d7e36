import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { getDisplayTitle } from "@/lib/library/display-title";
import { usePassagePhotos } from "@/lib/store/use-passage-photos";
import { RADIUS } from "@/lib/theme/theme";
import type { PassageScreenProps } from "./passage-route";

function Photo({ uri, label }: { uri: string; label: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="memory"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ width: "100%", aspectRatio, borderRadius: RADIUS.surface }}
    />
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
