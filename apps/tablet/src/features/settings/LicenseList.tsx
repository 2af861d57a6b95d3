import type { ReactNode } from 'react';
import { Card, CardBody, Line, Scroll, Section, Text } from '@/components';
import licenses from './licenses.json';

export function LicenseList(): ReactNode {
  return (
    <Scroll fullWidth>
      {licenses.map(({ license, terms, works }) => (
        <Section key={license} title={license}>
          <Card>
            {works.map(({ name, copyright }) => (
              <Line key={name} label={name} detail={copyright} />
            ))}
            <CardBody>
              <Text type="small" color="secondary">
                {terms}
              </Text>
            </CardBody>
          </Card>
        </Section>
      ))}
    </Scroll>
  );
}
