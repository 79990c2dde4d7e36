import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { createPhoneServices } from "@/lib/services/phone-services";
import { AppRoot } from "@/lib/shell/app-root";
import { createWebViewTextReader } from "@chiosa/reader";

const { textReader, TextReaderHost } = createWebViewTextReader();
const services = { ...createPhoneServices(), textReader, billing: null };

function ProductionApp(): ReactNode {
  return (
    <>
      <TextReaderHost />
      <AppRoot services={services} />
    </>
  );
}

registerRootComponent(ProductionApp);
