import { AltArrowDownIcon } from "@solar-icons/react-native/linear/alt-arrow-down";
import { useState } from "react";
import { Chip } from "./Chip";
import { type OptionListProps, OptionSheet } from "./OptionSheet";

/** A chip that opens a sheet of options. A null `value` means "no filter" and is not highlighted. */
export function SelectChip<Value>(props: OptionListProps<Value>) {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        selected={value !== null}
        trailingIcon={AltArrowDownIcon}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet visible={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </>
  );
}
