import type { NisabBasis } from '@/domain/zakat/nisab';
import { usePreferencesStore } from '@/state/preferencesStore';

import { usePriceField, type PriceFieldState } from './useNumberField';

type NisabFields = {
  goldPrice: PriceFieldState;
  silverPrice: PriceFieldState;
  nisabInputs: { nisabBasis: NisabBasis; goldPricePerGram: string; silverPricePerGram: string };
};

/** The remembered metal prices and nisab basis, which Maal and Business share. */
export function useNisabFields(): NisabFields {
  const nisabBasis = usePreferencesStore((preferences) => preferences.nisabBasis);
  const goldPrice = usePriceField('gold');
  const silverPrice = usePriceField('silver');
  return {
    goldPrice,
    silverPrice,
    nisabInputs: { nisabBasis, goldPricePerGram: goldPrice.value, silverPricePerGram: silverPrice.value },
  };
}
