import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While this screen shows and `action` is given, Back does that and nothing else. */
export function useAndroidBack(action: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !action) return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        action();
        return true;
      });
      return () => back.remove();
    }, [action]),
  );
}
