import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowPanel } from '@/components/Panel';
import { PlaceScoreRow } from '@/components/score/PlaceScoreRow';
import { Section } from '@/components/Section';

import type { ScoredCandidate } from './ranking';

interface CandidateListProps {
  title: string;
  candidates: readonly ScoredCandidate[];
  describeCandidate(candidate: ScoredCandidate): string;
}

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 10;

export function CandidateList({
  title,
  candidates,
  describeCandidate,
}: CandidateListProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (candidates.length === 0) return null;
  return (
    <Section title={title}>
      <RowPanel>
        {candidates.slice(0, rowCount).map((candidate, rank) => (
          <PlaceScoreRow
            key={rank}
            place={candidate.place}
            score={candidate.score}
            subtitle={describeCandidate(candidate)}
            onPress={() =>
              navigation.navigate('Place', {
                placeId: candidate.place.id,
                nightDate: candidate.score.nightDate,
              })
            }
          />
        ))}
        {candidates.length > rowCount && (
          <Button
            variant="plain"
            label={t('tonight.showMore')}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
      </RowPanel>
    </Section>
  );
}
