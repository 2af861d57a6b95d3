import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PickedFile } from '@/ports';

/** Screens inside a tab. Any tab can show any of them. */
export type PageParams = {
  Library: undefined;
  BookDetail: { bookId: string };
  BookHistory: { bookId: string };
  ManageTerms: undefined;
  Students: undefined;
  StudentDetail: { studentId: string };
  StudentHistory: { studentId: string };
  FindBooks: { studentId: string };
  Circulation: undefined;
  Shelves: undefined;
  ShelfDetail: { shelfId: string };
  ShelfReview: undefined;
  Settings: undefined;
  Licenses: undefined;
};

export type TabHome = 'Library' | 'Students' | 'Circulation' | 'Shelves' | 'Settings';

export type TabParams = Record<`${TabHome}Tab`, NavigatorScreenParams<PageParams> | undefined>;

/** The tabs, and the screens that cover them. */
export type TaskParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddBooks: { scanning: boolean };
  EditBook: { bookId: string };
  ImportBooks: { file: PickedFile };
  StudentForm: { studentId?: string };
  AddClass: undefined;
  Checkout: undefined;
  QuickReturn: undefined;
  Restore: { file: PickedFile };
  HandedOver: undefined;
};

type AllParams = PageParams & TaskParams;

export type ScreenProps<Name extends keyof AllParams> = NativeStackScreenProps<AllParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How useNavigation learns its routes.
  namespace ReactNavigation {
    interface RootParamList extends PageParams, TaskParams {}
  }
}
