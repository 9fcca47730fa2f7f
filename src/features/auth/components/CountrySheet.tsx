import { FlashList } from '@shopify/flash-list';
import clsx from 'clsx';
import type { CountryCode } from 'libphonenumber-js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { SearchField } from '../../../shared/components/forms/SearchField';
import { useScrollPaddingBottom } from '../../../shared/components/layout/bottomInset';
import { Sheet } from '../../../shared/components/sheet/Sheet';
import { useCloseSheet } from '../../../shared/components/sheet/sheetContext';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { Text } from '../../../shared/components/Text';
import { layout } from '../../../shared/theme/tokens';
import { type Country, getCountry, getFlagEmoji, searchCountries } from '../countries';

interface CountrySheetProps {
  selectedCode: CountryCode;
  onSelect: (code: CountryCode) => void;
}

function CountryRow({ country, selectedCode, onSelect }: CountrySheetProps & { country: Country }) {
  const closeSheet = useCloseSheet();
  return (
    <Pressable
      role="button"
      aria-label={`${country.name}, ${country.callingCode}`}
      onPress={() => {
        onSelect(country.code);
        closeSheet();
      }}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 rounded-row px-3 py-1 active:opacity-70',
        country.code === selectedCode && 'bg-primaryStrong/25',
      )}
    >
      <Text variant="heading">{getFlagEmoji(country.code)}</Text>
      <Text className="flex-1">{country.name}</Text>
      <Text color="textSecondary">{country.callingCode}</Text>
    </Pressable>
  );
}

function listCountries(query: string, selectedCode: CountryCode): Country[] {
  const matches = searchCountries(query);
  return query.trim() === ''
    ? [getCountry(selectedCode), ...matches.filter(({ code }) => code !== selectedCode)]
    : matches;
}

export function CountrySheet({ selectedCode, onSelect }: CountrySheetProps) {
  const { t } = useTranslation('auth');
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(query, selectedCode), [query, selectedCode]);
  const paddingBottom = useScrollPaddingBottom();

  return (
    <Sheet isTall title={t('countries.title')}>
      <SearchField
        label={t('countries.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-gutter mb-3"
      />
      <FlashList
        data={countries}
        keyExtractor={(country) => country.code}
        renderItem={({ item }) => (
          <CountryRow country={item} selectedCode={selectedCode} onSelect={onSelect} />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="earth-outline"
            title={t('countries.emptyTitle')}
            message={t('countries.emptyMessage')}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom }}
      />
    </Sheet>
  );
}
