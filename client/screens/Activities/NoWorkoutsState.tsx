import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useHealthAccessQuery } from '@/features/activities/queries';
import { useHealthAccessAction } from '@/features/activities/useHealthAccessAction';
import { useServices } from '@/platform/ServicesContext';

export function NoWorkoutsState(): ReactElement {
  const { t } = useTranslation(['activities', 'common']);
  const { storeName } = useServices().health;
  const access = useHealthAccessQuery().data;
  const action = useHealthAccessAction(access);

  function labelAction(label: string): { label: string; onPress: () => void } | undefined {
    return action ? { label, onPress: action.perform } : undefined;
  }

  if (access === 'updateRequired' || access === 'unsupported') {
    return (
      <EmptyState
        icon="heart"
        title={t(`unavailable.${access}.title`)}
        message={t(`unavailable.${access}.message`)}
        action={labelAction(t('unavailable.action'))}
      />
    );
  }

  // iOS reports a denial as an empty store, so one state covers both.
  return (
    <EmptyState
      icon="watch"
      title={t('empty.title')}
      message={t('empty.message')}
      action={labelAction(
        access === 'undetermined' ? t('empty.allow') : t('common:actions.openSettings'),
      )}
      footnote={t(`empty.directions.${storeName}`)}
    />
  );
}
