import type { ReactNode } from "react";
import { ListRow, type ListRowProps } from "./list-row";
import { Sheet } from "./sheet";

type Props = { title: string; options: ListRowProps[]; onClose: () => void };

/** A menu or a picker. Choosing an option calls `onClose`, then the option's `onPress`. */
export function OptionSheet({ title, options, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option, index) => (
        <ListRow
          key={index}
          {...option}
          onPress={() => {
            onClose();
            option.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
