import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowPanel } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  hint?: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value>({
  title,
  hint,
  choices,
  value,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {hint && <Text tone="textMuted">{hint}</Text>}
      <View role="radiogroup" aria-label={title}>
        <RowPanel>
          {choices.map((choice) => {
            const isSelected = choice.value === value;
            return (
              <ListRow
                key={String(choice.value)}
                role="radio"
                aria-checked={isSelected}
                title={choice.label}
                accessory={
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    tone={isSelected ? 'accent' : 'textMuted'}
                  />
                }
                onPress={() => {
                  onClose();
                  onSelect(choice.value);
                }}
              />
            );
          })}
        </RowPanel>
      </View>
    </Sheet>
  );
}
