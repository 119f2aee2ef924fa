import { type ReactElement, useState } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useFailureToast } from '@/components/Toast';
import type { Settings } from '@/data/user/settings';
import { useRuntime, useSetting } from '@/state/RuntimeContext';

import { type Choice, ChoiceSheet } from './ChoiceSheet';

interface SettingRowProps<Key extends keyof Settings> {
  setting: Key;
  icon: IconName;
  title: string;
  hint?: string;
  choices: readonly Choice<Settings[Key]>[];
}

/** Shows a setting's value, and opens a sheet of its choices. */
export function SettingRow<Key extends keyof Settings>({
  setting,
  icon,
  ...sheetProps
}: SettingRowProps<Key>): ReactElement {
  const { settings } = useRuntime();
  const value = useSetting(setting);
  const reportFailure = useFailureToast();
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = sheetProps.choices.find((choice) => choice.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={selectedChoice?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          {...sheetProps}
          value={value}
          onSelect={(choice) => reportFailure(settings.update({ [setting]: choice }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
