import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/lib/components/icon-button";
import { OptionSheet } from "@/lib/components/option-sheet";

type Props<Order> = {
  orders: readonly Order[];
  order: Order;
  getLabel: (order: Order) => string;
  onChange: (order: Order) => void;
};

export function OrderButton<Order>({ orders, order, getLabel, onChange }: Props<Order>): ReactNode {
  const { t } = useTranslation("library");
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="sort" label={t("order.title")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t("order.title")}
          options={orders.map((option) => ({
            label: getLabel(option),
            isSelected: option === order,
            onPress: () => onChange(option),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
