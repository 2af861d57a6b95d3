import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Scroll, Task, TaskPane } from '@/components';
import { useIsHandedOver } from '@/data';
import { BookSearch } from '@/features/checkout/BookSearch';
import { Borrower } from '@/features/checkout/Borrower';
import { CheckoutFooter } from '@/features/checkout/CheckoutFooter';
import { HandOverButton, TakeBackButton } from '@/features/checkout/HandOver';
import { Pile } from '@/features/checkout/Pile';
import { useCheckout } from '@/features/checkout/useCheckout';
import { useWindowShape } from '@/responsive';
import { useLeaveGuard } from '@/widgets/forms/useLeaveGuard';
import { LeaveButton } from '@/widgets/LeaveButton';
import { CurrentLoans } from '@/widgets/loans/CurrentLoans';
import { HandScannerZone } from '@/widgets/scanner/HandScannerZone';
import { Scanner } from '@/widgets/scanner/Scanner';
import { useScanning } from '@/widgets/scanner/useScanning';

export function CheckoutScreen(): ReactNode {
  const { isSplit, isPhone } = useWindowShape();
  const isFocused = useIsFocused();
  const isHandedOver = useIsHandedOver();
  const checkout = useCheckout();
  const scanning = useScanning(checkout.receive);
  const { student, readyCount } = checkout;
  const guard = useLeaveGuard(
    Boolean(student && readyCount),
    'These books have not been checked out.',
  );

  const exit = isHandedOver ? <TakeBackButton /> : <LeaveButton label="Done" />;
  const bookFinders = isFocused && (
    <>
      <Scanner scanning={scanning} />
      <BookSearch />
    </>
  );

  return (
    <Task>
      <HandScannerZone onCode={scanning.read}>
        {isSplit && (
          <TaskPane side title="Checkout" actions={exit}>
            <Scroll inset gap="md">
              {bookFinders}
            </Scroll>
          </TaskPane>
        )}
        <TaskPane
          title={!isSplit ? 'Checkout' : student ? 'Scan the books' : 'Who is borrowing?'}
          actions={
            <>
              {!isHandedOver && <HandOverButton />}
              {!isSplit && exit}
            </>
          }
          footer={<CheckoutFooter checkout={checkout} />}
        >
          <Scroll inset gap="lg" rewindOn={student?.id}>
            {!isSplit && !isPhone && bookFinders}
            {!student && <Pile checkout={checkout} />}
            <Borrower checkout={checkout} />
            {student && isPhone && bookFinders}
            {student && <Pile checkout={checkout} />}
            {student && !isHandedOver && (
              <CurrentLoans studentId={student.id} title="Already has" />
            )}
          </Scroll>
        </TaskPane>
      </HandScannerZone>
      {guard.question}
    </Task>
  );
}
