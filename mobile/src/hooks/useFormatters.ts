import type { Language } from '@vakta/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { findSupportedLanguage } from '../i18n/createI18n';

export function useLanguage(): Language {
  return findSupportedLanguage([useTranslation().i18n.language]);
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, t), [language, t]);
}
