import type { ReactElement } from 'react';

import { DialSkeleton } from '@/components/dial/DialSkeleton';
import { BrandBar } from '@/components/screen/BrandBar';
import { Screen } from '@/components/screen/Screen';
import { Skeleton } from '@/components/Skeleton';
import type { Place } from '@/domain/place';
import { useOrigin } from '@/state/usePlaces';

import { TonightPlan } from './TonightPlan';
import { useReach } from './useReach';
import { Welcome } from './Welcome';

function TonightFromOrigin({ origin }: { origin: Place }): ReactElement {
  const reach = useReach(origin);
  if (reach) return <TonightPlan origin={origin} reach={reach} />;
  return (
    <Screen header={<BrandBar />}>
      <DialSkeleton />
      <Skeleton heights={[150, 72]} />
    </Screen>
  );
}

export function TonightScreen(): ReactElement {
  const origin = useOrigin();
  return origin ? <TonightFromOrigin origin={origin} /> : <Welcome />;
}
