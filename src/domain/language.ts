export const LANGUAGES = ['en', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SEPARATORS: Record<Language, { grouping: string; decimal: string }> = {
  en: { grouping: ',', decimal: '.' },
  id: { grouping: '.', decimal: ',' },
};
