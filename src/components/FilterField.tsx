import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TextInput } from 'react-native';
import { useKeyCommands } from '../hooks/useKeyCommands';
import { useStyles } from './FilterField.styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface FilterFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

export function FilterField(props: FilterFieldProps) {
  const { value, onChangeText } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  useKeyCommands((command) => {
    if (command === 'focusFilter') inputRef.current?.focus();
    return command === 'focusFilter';
  });

  return (
    <View style={styles.container}>
      <Icon icon={Search} color="textMuted" />
      <TextField
        {...props}
        ref={inputRef}
        variant="field"
        label={t('filter.label')}
        placeholder={t('filter.label')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="textMuted"
          label={t('filter.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
