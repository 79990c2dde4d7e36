import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { RowGroup } from "@/lib/components/card";
import { LoadingState } from "@/lib/components/empty-state";
import { ListRow } from "@/lib/components/list-row";
import { ErrorNotice, Notice, OfflineNotice } from "@/lib/components/notice";
import type { Billing, Offer } from "@/lib/services/services";
import { useIsOnline } from "@/lib/store/use-is-online";
import { useCheckout } from "./use-checkout";

function formatPrice(cents: number, currency: string): string {
  return new Intl.NumberFormat("it-IT", { style: "currency", currency }).format(cents / 100);
}

export function CheckoutPanel({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation(["plus", "common"]);
  const isOnline = useIsOnline();
  const checkout = useCheckout(billing);
  const [selectedPeriod, setSelectedPeriod] = useState<Offer["period"]>("monthly");
  const offers = useQuery({
    queryKey: ["offers"],
    queryFn: () => billing.getOffers(),
    enabled: isOnline,
    retry: false,
    staleTime: 0,
  });

  if (!isOnline) return <OfflineNotice />;
  if (offers.isPending) return <LoadingState />;
  if (offers.isError) {
    return (
      <Notice tone="danger" message={t("offersFailed")}>
        <Button
          variant="secondary"
          label={t("common:retry")}
          onPress={() => void offers.refetch()}
        />
      </Notice>
    );
  }

  const selectedOffer = offers.data.find((offer) => offer.period === selectedPeriod);
  return (
    <>
      <View role="radiogroup" aria-label={t("offers")}>
        <RowGroup>
          {offers.data.map(({ id, period, priceCents, currency }) => (
            <ListRow
              key={id}
              label={t(`period.${period}`)}
              description={t(`price.${period}`, {
                price: formatPrice(priceCents, currency),
                monthlyPrice: formatPrice(priceCents / 12, currency),
              })}
              isSelected={period === selectedPeriod}
              disabled={checkout.isPending}
              onPress={() => setSelectedPeriod(period)}
            />
          ))}
        </RowGroup>
      </View>
      <ErrorNotice message={checkout.failureMessage} />
      <View>
        <Button
          label={t(checkout.isPending ? "waiting" : "purchase")}
          isLoading={checkout.isPending}
          disabled={!selectedOffer}
          onPress={() => selectedOffer && checkout.purchaseOffer(selectedOffer.id)}
        />
        <Button
          variant="text"
          label={t("restore")}
          disabled={checkout.isPending}
          onPress={checkout.restorePurchases}
        />
        <AppText variant="caption" color="textMuted" isCentered>
          {t("terms")}
        </AppText>
      </View>
    </>
  );
}
