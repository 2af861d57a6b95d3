import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CirculationScreen } from '@/screens/circulation/CirculationScreen';
import { BookDetailScreen } from '@/screens/library/BookDetailScreen';
import { BookHistoryScreen } from '@/screens/library/BookHistoryScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { ManageTermsScreen } from '@/screens/library/ManageTermsScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShelfDetailScreen } from '@/screens/shelves/ShelfDetailScreen';
import { ShelfReviewScreen } from '@/screens/shelves/ShelfReviewScreen';
import { ShelvesScreen } from '@/screens/shelves/ShelvesScreen';
import { FindBooksScreen } from '@/screens/students/FindBooksScreen';
import { StudentDetailScreen } from '@/screens/students/StudentDetailScreen';
import { StudentHistoryScreen } from '@/screens/students/StudentHistoryScreen';
import { StudentsScreen } from '@/screens/students/StudentsScreen';
import type { PageParams, TabHome } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<PageParams>();

/** One tab's stack. */
export function Pages({ home }: { home: TabHome }): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Navigator initialRouteName={home} screenOptions={{ headerShown: false, animation }}>
      <Screen name="Library" component={LibraryScreen} />
      <Screen name="BookDetail" component={BookDetailScreen} />
      <Screen name="BookHistory" component={BookHistoryScreen} />
      <Screen name="ManageTerms" component={ManageTermsScreen} />
      <Screen name="Students" component={StudentsScreen} />
      <Screen name="StudentDetail" component={StudentDetailScreen} />
      <Screen name="StudentHistory" component={StudentHistoryScreen} />
      <Screen name="FindBooks" component={FindBooksScreen} />
      <Screen name="Circulation" component={CirculationScreen} />
      <Screen name="Shelves" component={ShelvesScreen} />
      <Screen name="ShelfDetail" component={ShelfDetailScreen} />
      <Screen name="ShelfReview" component={ShelfReviewScreen} />
      <Screen name="Settings" component={SettingsScreen} />
      <Screen name="Licenses" component={LicensesScreen} />
    </Navigator>
  );
}
