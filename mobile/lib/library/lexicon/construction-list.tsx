import { CONSTRUCTION_TERMS } from "@chiosa/grammar";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { RowGroup } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { ListRow } from "@/lib/components/list-row";
import { DisclaimerNotice } from "@/lib/components/notice";
import { ScreenScroll } from "@/lib/components/screen";
import { useTheme } from "@/lib/contexts/theme-context";
import { describeUsage } from "./describe-usage";
import type { ConstructionItem } from "./lexicon";

export function ConstructionList({ items }: { items: ConstructionItem[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <ScreenScroll>
      <DisclaimerNotice />
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.type}
            label={CONSTRUCTION_TERMS[item.type]}
            description={describeUsage(item)}
            trailing={<Icon name="next" color={colors.textMuted} />}
            onPress={() =>
              router.navigate({ pathname: "/lexicon/construction", params: { type: item.type } })
            }
          />
        ))}
      </RowGroup>
    </ScreenScroll>
  );
}
