import { version } from '@bookcubby/tablet/package.json';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, Line, LinkLine, Logo, Section } from '@/components';

export function About(): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="About">
      <Card>
        <Line leading={<Logo size={40} />} label="Bookcubby" detail={`Version ${version}`} />
        <Line
          icon="privacy"
          label="Your library stays on this tablet"
          detail="There are no accounts, no ads and no tracking. Bookcubby collects nothing and sends nothing. A backup or a book list leaves only when you share it."
        />
        <LinkLine
          icon="info"
          label="Licenses"
          detail="The open-source software and fonts in this app"
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </Section>
  );
}
