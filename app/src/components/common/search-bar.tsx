import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';

interface SearchBarProps {
  q: string;
  placeholder: string;
  onSearch: (q: string) => void;
  filtersLabel: string;
  onOpenFilters: () => void;
}

/** Its field starts afresh when the words change from outside, as by a link or "Show all". */
export function SearchBar({ q, placeholder, onSearch, ...filters }: SearchBarProps): ReactNode {
  const [field, setField] = useState({ q, typed: q, key: 0 });
  if (q !== field.q) setField({ q, typed: q, key: field.key + (q === field.typed ? 0 : 1) });
  return (
    <View className="flex-row gap-2">
      <SearchField
        key={field.key}
        className="flex-1"
        defaultValue={q}
        placeholder={placeholder}
        onSearch={(typed) => {
          setField((now) => ({ ...now, typed }));
          onSearch(typed);
        }}
      />
      <IconButton
        testID="open-filters"
        icon={SlidersHorizontal}
        size={20}
        label={filters.filtersLabel}
        className="h-auto min-h-12 rounded-lg border border-input bg-card"
        onPress={filters.onOpenFilters}
      />
    </View>
  );
}
