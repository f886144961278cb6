import { LANGUAGES, type Language } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { OptionChips } from '../../components';
import { useAppDispatch, useLanguage } from '../../hooks';
import { languageSelected } from '../../store/slices/preferencesSlice';

/** Switches the app's language, then calls `onChange`. */
export function LanguageChips({ onChange }: { onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <OptionChips
      label={t('names.settings.language')}
      isLabelHidden
      options={LANGUAGES.map((value) => ({ value, label: t(`names.languages.${value}`) }))}
      value={useLanguage()}
      onChange={(language) => {
        dispatch(languageSelected(language));
        onChange(language);
      }}
    />
  );
}
