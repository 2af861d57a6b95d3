import type { ReactNode } from 'react';
import { Button, Inline, Page } from '@/components';
import { useCirculation } from '@/data';
import { CirculationLists } from '@/features/circulation/CirculationLists';
import type { ScreenProps } from '@/navigation/routes';
import { useWindowShape } from '@/responsive';
import { useGo } from '@/widgets/useGo';

export function CirculationScreen({ navigation }: ScreenProps<'Circulation'>): ReactNode {
  const go = useGo();
  const { isPhone } = useWindowShape();
  const { out, overdue, returnedToday } = useCirculation();
  const buttons = (
    <>
      <Button
        label="Quick Return"
        icon="scan"
        grow={isPhone}
        onPress={() => navigation.navigate('QuickReturn')}
      />
      <Button
        label="Check out"
        icon="checkOut"
        variant="primary"
        grow={isPhone}
        onPress={() => go.toCheckout()}
      />
    </>
  );
  return (
    <Page
      title="Circulation"
      facts={[
        `${out.length} out`,
        `${overdue.length} overdue`,
        `${returnedToday.length} returned today`,
      ]}
      actions={!isPhone && buttons}
    >
      {isPhone && <Inline>{buttons}</Inline>}
      <CirculationLists />
    </Page>
  );
}
