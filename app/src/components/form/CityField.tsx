import { citiesApi } from '@hjs/domain/api/cities';
import { stateName } from '@hjs/domain/catalog/states';
import { LIMITS } from '@hjs/domain/limits';
import type { City } from '@hjs/domain/schemas/city';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { call } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { QueryView } from '@/components/feedback/QueryView';
import { Bone, Skeleton } from '@/components/feedback/Skeleton';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { FieldButton } from '@/components/ui/FieldButton';
import { RowContent, rowStyle } from '@/components/ui/Row';
import { SearchBar } from '@/components/ui/SearchBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDebounced } from '@/hooks/useDebounced';
import { colors } from '@/theme/tokens';

export const cityLabel = (city: Pick<City, 'name' | 'state'>) => `${city.name}, ${city.state}`;

interface CityFieldProps extends FieldProps {
  /** The chosen place in words, such as `cityLabel(city)`. */
  value: string | null | undefined;
  onChange: (city: City) => void;
  /** Lets the user remove the city. */
  onClear?: () => void;
  placeholder?: string;
}

/**
 * Picks a US city by name or ZIP. The search has a sheet of its own, so that the keyboard never
 * covers the suggestions and half-typed text is never taken for a choice.
 */
export function CityField(props: CityFieldProps) {
  const { label, hint, error, value, onChange, onClear, placeholder = 'Choose a city' } = props;
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        text={value ?? ''}
        placeholder={placeholder}
        icon="location-outline"
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CitySheet
          title={label}
          onPick={onChange}
          onClear={value ? onClear : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

interface CitySheetProps {
  title: string;
  onPick: (city: City) => void;
  onClear?: () => void;
  onClose: () => void;
}

/** The search itself, open for as long as it is mounted. */
export function CitySheet({ title, onPick, onClear, onClose }: CitySheetProps) {
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const search = useDebounced(text.trim());
  const cities = useCitySearch(search);
  const closing = (act: () => void) => () => {
    act();
    onClose();
  };

  return (
    <Sheet
      open
      tall
      title={title}
      onClose={onClose}
      onOpened={() => input.current?.focus()}
      header={
        <SearchBar
          label="City or ZIP"
          ref={input}
          autoCapitalize="words"
          maxLength={LIMITS.nameLength}
          value={text}
          onChangeText={setText}
        />
      }
      footer={
        onClear && <Button label="Remove city" variant="secondary" onPress={closing(onClear)} />
      }
    >
      {search.length < MIN_CITY_SEARCH ? (
        <Text color={colors.secondary}>Type a US city or a ZIP code.</Text>
      ) : (
        <QueryView query={cities} skeleton={<CitySkeleton />}>
          {({ items }) => (
            <View>
              {items.length === 0 && (
                <Text color={colors.secondary}>
                  No city found. Try a ZIP code or a town nearby.
                </Text>
              )}
              {items.map((city) => (
                <Touchable
                  key={`${cityLabel(city)} ${city.lat} ${city.lng}`}
                  aria-label={cityLabel(city)}
                  feedback="dim"
                  onPress={closing(() => onPick(city))}
                  style={rowStyle}
                >
                  <RowContent
                    icon="location"
                    title={cityLabel(city)}
                    subtitle={stateName(city.state)}
                  />
                </Touchable>
              ))}
            </View>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}

const CitySkeleton = () => (
  <Skeleton>
    <Bone height={40} />
    <Bone height={40} />
    <Bone height={40} />
  </Skeleton>
);

const MIN_CITY_SEARCH = 2;

const useCitySearch = (q: string) =>
  useQuery({
    meta: { persist: false },
    queryKey: queryKeys.cities(q),
    queryFn: ({ signal }) => call(citiesApi.search, { query: { q }, signal }),
    enabled: q.length >= MIN_CITY_SEARCH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
