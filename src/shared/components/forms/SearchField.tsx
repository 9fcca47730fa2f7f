import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The accessibility label and the placeholder. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-full bg-controlBackground pl-4',
        className,
      )}
    >
      <Icon name="search-outline" size={18} color="textTertiary" />
      <Input
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ flex: 1, minHeight: 44 }}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          iconSize={18}
          color="textTertiary"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
