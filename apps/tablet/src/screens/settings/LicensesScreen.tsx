import type { ReactNode } from 'react';
import { Page } from '@/components';
import { LicenseList } from '@/features/settings/LicenseList';
import type { ScreenProps } from '@/navigation/routes';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  return (
    <Page
      title="Licenses"
      facts={['With thanks to their makers']}
      onBack={() => navigation.goBack()}
    >
      <LicenseList />
    </Page>
  );
}
