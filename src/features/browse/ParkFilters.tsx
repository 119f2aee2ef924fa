import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { createStyles } from '@/theme/theme';

import { PARK_SORTS, type ParkSort } from './parkOrder';

interface ParkFiltersProps {
  sort: ParkSort;
  isCertifiedOnly: boolean;
  onChangeSort(sort: ParkSort): void;
  onChangeCertifiedOnly(isCertifiedOnly: boolean): void;
}

export function ParkFilters(props: ParkFiltersProps): ReactElement {
  const { sort, isCertifiedOnly, onChangeSort, onChangeCertifiedOnly } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('browse.sortBy')} style={styles.row}>
        {PARK_SORTS.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === sort}
            label={t(`browse.sort.${option}`)}
            isHighlighted={option === sort}
            onPress={() => onChangeSort(option)}
          />
        ))}
      </View>
      <Chip
        role="checkbox"
        aria-checked={isCertifiedOnly}
        label={t('browse.certified')}
        icon={isCertifiedOnly ? 'checkmark' : undefined}
        isHighlighted={isCertifiedOnly}
        onPress={() => onChangeCertifiedOnly(!isCertifiedOnly)}
      />
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: isLargeText ? 6 : 0 },
}));
