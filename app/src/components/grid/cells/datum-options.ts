import { type Datum, DATUM_NAMES, DATUMS } from '@safety/domain/grid/shape';

import { useLanguage } from '@/lib/i18n';

export function useDatumOptions(): { value: Datum; label: string }[] {
  const language = useLanguage();
  return DATUMS.map((value) => ({ value, label: DATUM_NAMES[value][language] }));
}
