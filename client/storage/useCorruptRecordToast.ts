import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useServices } from '@/platform/ServicesContext';

import { getCorruptRecordReporter } from './corruptRecords';

export function useCorruptRecordToast(): void {
  const { t } = useTranslation();
  const reporter = getCorruptRecordReporter(useServices());
  const count = useSyncExternalStore(reporter.subscribe, () => reporter.keys.length);

  useEffect(() => {
    if (count > 0) showToast(t('errors.corruptRecord', { count }), 'error');
  }, [count, t]);
}
