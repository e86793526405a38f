import { CheckCircleIcon } from "@solar-icons/react-native/bold/check-circle";
import type { ReactNode } from "react";
import { sizes } from "@/constants/theme";
import { Icon } from "./Icon";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
};

export type OptionListProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type Props<Value> = OptionListProps<Value> & { visible: boolean; onClose: () => void };

export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: Props<Value>) {
  return (
    <Sheet padded={false} {...sheetProps}>
      <ListGroup role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            trailing={
              option.value === value && (
                <Icon icon={CheckCircleIcon} color="accent" size={sizes.iconLarge} />
              )
            }
            chevron={false}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
