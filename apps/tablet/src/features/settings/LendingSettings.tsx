import { LIMITS } from '@bookcubby/records';
import { counted } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { Card, CardBody, Line, LinkLine, Section, Stepper, Text } from '@/components';
import { useLibrary, useStore } from '@/data';
import { messageOf, showToast } from '@/state/toast';
import { ChoosePinDialog } from '@/widgets/ChoosePinDialog';

export function LendingSettings(): ReactNode {
  const hasPin = useLibrary((library) => library.device.pin !== null);
  const [isChoosingPin, setChoosingPin] = useState(false);
  return (
    <Section title="Lending">
      <Card>
        <LoanPeriod />
        <LinkLine
          icon="lock"
          label={hasPin ? 'Change PIN' : 'Choose a PIN'}
          detail="Takes the tablet back after “Hand to student”"
          onPress={() => setChoosingPin(true)}
        />
      </Card>
      {isChoosingPin && (
        <ChoosePinDialog
          onSaved={() => showToast('PIN saved')}
          onClose={() => setChoosingPin(false)}
        />
      )}
    </Section>
  );
}

function LoanPeriod(): ReactNode {
  const store = useStore();
  const loanDays = useLibrary((library) => library.settings.loanDays);
  const [unsaved, setUnsaved] = useState<{ typed: string; error?: string }>();

  async function save(typed: string): Promise<void> {
    const error = await store.setLoanDays(Number(typed)).catch(messageOf);
    // A later keystroke has the last word.
    setUnsaved((latest) =>
      latest?.typed !== typed ? latest : error ? { typed, error } : undefined,
    );
  }

  return (
    <>
      <Line icon="calendar" label="Loan period" detail={counted(loanDays, 'day')}>
        <Stepper
          label="Loan period in days"
          value={unsaved?.typed ?? String(loanDays)}
          onChange={(typed) => setUnsaved({ typed })}
          onSettle={(typed) => void save(typed)}
          min={1}
          max={LIMITS.loanDays}
          error={unsaved?.error}
        />
      </Line>
      {unsaved?.error && (
        <CardBody>
          <Text type="label" color="danger" role="alert">
            {unsaved.error}
          </Text>
        </CardBody>
      )}
    </>
  );
}
