import { Asset } from "expo-asset";
import { createRef, useImperativeHandle, useState, type ReactNode } from "react";
import { View } from "react-native";
import { LanguageBadge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Dialog } from "@/lib/components/dialog";
import { ListRow } from "@/lib/components/list-row";
import type { PhotoPickResult } from "@/lib/services/services";
import { SPACING } from "@/lib/theme/theme";
import { SAMPLE_TEXTS } from "../samples";

type PickPhoto = () => Promise<PhotoPickResult>;
type ChooserRequest = {
  openCamera: PickPhoto;
  resolve: (result: Promise<PhotoPickResult>) => void;
};

const photoModules = require.context("../samples/photos", false, /\.jpg$/);

export const samplePhotoChooser = createRef<{
  choosePhoto: (openCamera: PickPhoto) => Promise<PhotoPickResult>;
}>();

async function loadSamplePhoto(sampleName: string): Promise<PhotoPickResult> {
  const asset = await Asset.fromModule(photoModules<number>(`./${sampleName}.jpg`)).downloadAsync();
  return {
    status: "picked",
    photo: { uri: asset.localUri ?? asset.uri, width: asset.width ?? 0, height: asset.height ?? 0 },
  };
}

/** Offers the sample photos before the camera opens. */
export function SamplePhotoChooser(): ReactNode {
  const [request, setRequest] = useState<ChooserRequest | null>(null);
  useImperativeHandle(samplePhotoChooser, () => ({
    choosePhoto: (openCamera) =>
      new Promise<PhotoPickResult>((resolve) => setRequest({ openCamera, resolve })).finally(() =>
        setRequest(null),
      ),
  }));
  if (!request) return null;

  const { openCamera, resolve } = request;
  return (
    <Dialog title="Sample photos" onClose={() => resolve(Promise.resolve({ status: "cancelled" }))}>
      <View style={{ marginHorizontal: -SPACING.lg }}>
        {SAMPLE_TEXTS.map(({ name, title, author, language }) => (
          <ListRow
            key={name}
            label={title}
            description={author}
            trailing={<LanguageBadge language={language} />}
            onPress={() => resolve(loadSamplePhoto(name))}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        icon="camera"
        label="Use the camera"
        onPress={() => resolve(openCamera())}
      />
    </Dialog>
  );
}
