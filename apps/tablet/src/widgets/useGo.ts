import type { CatalogFilters } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useWindowShape } from '@/responsive';
import { stopSelecting } from '@/state/bookSelection';
import { resetCatalogQuery } from '@/state/catalogQuery';
import { startCheckout, type CheckoutDraft } from '@/state/checkoutDraft';
import { showInPane } from '@/state/panes';

export interface Go {
  toBooks: (filters?: CatalogFilters) => void;
  toBook: (bookId: string) => void;
  toStudents: () => void;
  toStudent: (studentId: string) => void;
  toCheckout: (prefilled?: Partial<CheckoutDraft>) => void;
}

const BACK_TO = { pop: true };

/** Moves that work from any screen. Details open beside their list if the window is wide. */
export function useGo(): Go {
  const navigation = useNavigation();
  const { isWide } = useWindowShape();
  return useMemo(() => {
    type Destination = ReactNavigation.RootParamList['Tabs'];
    const open = (tab: Destination): void => {
      Keyboard.dismiss();
      navigation.navigate('Tabs', tab, BACK_TO);
    };
    const toLibrary = (): void =>
      open({ screen: 'LibraryTab', params: { screen: 'Library', ...BACK_TO } });
    const toStudents = (): void =>
      open({ screen: 'StudentsTab', params: { screen: 'Students', ...BACK_TO } });
    const overList = { initial: false, ...BACK_TO };

    return {
      toBooks(filters) {
        resetCatalogQuery(filters);
        stopSelecting();
        toLibrary();
      },
      toBook(bookId) {
        showInPane({ bookId });
        stopSelecting();
        if (isWide) return toLibrary();
        open({
          screen: 'LibraryTab',
          params: { screen: 'BookDetail', params: { bookId }, ...overList },
        });
      },
      toStudents,
      toStudent(studentId) {
        showInPane({ studentId });
        if (isWide) return toStudents();
        open({
          screen: 'StudentsTab',
          params: { screen: 'StudentDetail', params: { studentId }, ...overList },
        });
      },
      toCheckout(prefilled) {
        startCheckout(prefilled);
        navigation.navigate('Checkout');
      },
    };
  }, [navigation, isWide]);
}
