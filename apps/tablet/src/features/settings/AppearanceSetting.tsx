import type { ReactNode } from 'react';
import { Section, Segmented } from '@/components';
import { useDeviceChoice } from '@/data';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSetting(): ReactNode {
  const [appearance, setAppearance] = useDeviceChoice('appearance');
  return (
    <Section title="Appearance">
      <Segmented
        label="Appearance"
        segments={APPEARANCES}
        value={appearance}
        onChange={setAppearance}
      />
    </Section>
  );
}
