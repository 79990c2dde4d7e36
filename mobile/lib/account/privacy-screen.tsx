import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/lib/components/card";
import { IconParagraph } from "@/lib/components/icon-paragraph";
import { SettingsPage } from "./settings-page";

const TOPICS = [
  { topic: "photos", icon: "camera" },
  { topic: "server", icon: "sync" },
  { topic: "model", icon: "generated" },
  { topic: "others", icon: "privacy" },
  { topic: "deletion", icon: "delete" },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation("account");
  return (
    <SettingsPage title={t("privacy.title")}>
      {TOPICS.map(({ topic, icon }) => (
        <Card key={topic}>
          <IconParagraph
            icon={icon}
            title={t(`privacy.${topic}.title`)}
            body={t(`privacy.${topic}.body`)}
          />
        </Card>
      ))}
    </SettingsPage>
  );
}
