import type { ReactNode } from 'react';
import { Line, Scroll, Section, Text, UnfoldingCard } from '@/components';
import licenses from './licenses.json';

export function LicenseList(): ReactNode {
  return (
    <Scroll fullWidth>
      {licenses.map(({ license, terms, works }) => (
        <Section key={license} title={license}>
          <UnfoldingCard
            items={works}
            render={({ name, copyright }) => <Line key={name} label={name} detail={copyright} />}
          />
          <Text type="small" color="secondary">
            {terms}
          </Text>
        </Section>
      ))}
    </Scroll>
  );
}
