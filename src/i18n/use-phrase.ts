import { useTranslation } from 'react-i18next';

import type { Phrase } from './phrase';
import { sayPhrase } from './phrase';

export const usePhrase = (): ((phrase: Phrase) => string) => {
  const { t } = useTranslation();
  return (phrase) => sayPhrase(t, phrase);
};
