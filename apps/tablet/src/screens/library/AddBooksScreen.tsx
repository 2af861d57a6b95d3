import type { ReactNode } from 'react';
import { Task } from '@/components';
import { NewBookPane } from '@/features/book-form/NewBookPane';
import { ReadyForNextBook, ScanPane } from '@/features/scanning/ScanPane';
import { useBox } from '@/features/scanning/useBox';
import type { ScreenProps } from '@/navigation/routes';
import { useWindowShape } from '@/responsive';
import type { Addition } from '@/widgets/books/additions';
import { useScanning } from '@/widgets/scanner/useScanning';

/** Both Add Book and Scan ISBN, since "Save and scan next" turns the one into the other. */
export function AddBooksScreen({ route, navigation }: ScreenProps<'AddBooks'>): ReactNode {
  const isScanning = route.params.scanning;
  const { isSplit } = useWindowShape();
  const box = useBox(!isScanning);
  const scanning = useScanning(box.receive);
  const [current] = box.queue;

  function moveOn(addition: Addition): void {
    box.record(addition);
    box.nextBook();
    if (!isScanning) navigation.setParams({ scanning: true });
  }

  return (
    <Task>
      {isScanning && (isSplit || !current) && <ScanPane box={box} scanning={scanning} />}
      {current ? (
        <NewBookPane
          key={current.bookId}
          {...current}
          carriedOver={box.carriedOver}
          waitingCount={box.queue.length - 1}
          scanning={isScanning ? scanning : undefined}
          onAdded={moveOn}
          onCancel={isScanning ? box.nextBook : () => navigation.goBack()}
        />
      ) : (
        isSplit && <ReadyForNextBook box={box} />
      )}
    </Task>
  );
}
