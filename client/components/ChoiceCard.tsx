import { useState, type ReactElement, type ReactNode } from "react";
import { ChoiceRow } from "./ChoiceRow";
import type { IconName } from "./Icon";
import type { Choice } from "./Segmented";
import { SettingCard } from "./SettingCard";
import { Sheet } from "./Sheet";

interface ChoiceCardProps<Option> extends Choice<Option> {
  icon: IconName;
  title: string;
  detailOf?(option: Option): string | undefined;
  children?: ReactNode;
}

/** A setting with many options: shows the chosen one, and opens a sheet of them all. */
export function ChoiceCard<Option>({
  icon,
  title,
  options,
  value,
  labelOf,
  detailOf,
  onChange,
  children,
}: ChoiceCardProps<Option>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function choose(option: Option): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <SettingCard
        icon={icon}
        title={title}
        subtitle={labelOf(value)}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </SettingCard>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {options.map((option, index) => (
            <ChoiceRow
              key={index}
              title={labelOf(option)}
              subtitle={detailOf?.(option)}
              isChosen={option === value}
              onChoose={() => choose(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
