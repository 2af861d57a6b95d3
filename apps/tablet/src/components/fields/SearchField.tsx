import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/basics';
import { EndButton, FieldBox } from './Field';
import { Input } from './Input';

interface Props {
  /** Also shown while the field is empty. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** Takes the room that its row has left. */
  grow?: boolean;
}

export function SearchField({ grow, ...input }: Props): ReactNode {
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldBox focused={isFocused} style={grow && styles.grow}>
      <Icon name="search" color="secondary" />
      <Input
        role="searchbox"
        placeholder={input.label}
        autoCapitalize="none"
        enterKeyHint="search"
        onFocusChange={setFocused}
        {...input}
      />
      {input.value !== '' && (
        <EndButton label="Clear search" icon="close" onPress={() => input.onChange('')} />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
