import { useMemo } from 'react';
import { createFormat } from '../Core/format.js';
import { useSettings, useToday } from './useRecords.js';

export function useFormat() {
  const { currency, timeZone } = useSettings();
  const today = useToday();
  return useMemo(
    () => createFormat({ currency, timeZone, today }),
    [currency, timeZone, today],
  );
}
