import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components';

export function LeaveButton({ label }: { label: 'Cancel' | 'Done' | 'Close' }): ReactNode {
  const navigation = useNavigation();
  return <Button label={label} onPress={() => navigation.goBack()} />;
}
