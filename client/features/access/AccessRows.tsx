import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { useHealthAccessQuery } from '@/features/activities/queries';
import { useHealthAccessAction } from '@/features/activities/useHealthAccessAction';
import { useChangePhotoAccessMutation, usePhotoAccessQuery } from '@/features/photos/queries';

/** A wider button would leave the status beside it one word a line. */
const MAX_BUTTON_FONT_SCALE = 1.3;

interface AccessButtonProps {
  kind: 'allow' | 'change' | 'install';
  title: string;
  onPress: () => void;
}

function AccessButton({ kind, title, onPress }: AccessButtonProps): ReactElement {
  const { t } = useTranslation('settings');
  const label = t(`accessActions.${kind}`);
  return (
    <Button
      label={label}
      aria-label={t('accessActionLabel', { action: label, title })}
      variant="secondary"
      size="compact"
      maxFontScale={MAX_BUTTON_FONT_SCALE}
      onPress={onPress}
    />
  );
}

/** On iOS, a `workoutCount` above zero is the only evidence that reading is allowed. */
export function HealthAccessRow({ workoutCount = 0 }: { workoutCount?: number }): ReactElement {
  const { t } = useTranslation('settings');
  const access = useHealthAccessQuery().data;
  const action = useHealthAccessAction(access);
  const title = t('health.title');
  const isReading = workoutCount > 0 && (access === 'granted' || access === 'requested');
  return (
    <ListRow
      icon="heart"
      title={title}
      subtitle={
        isReading
          ? t('health.reading', { count: workoutCount })
          : access && t(`health.status.${access}`)
      }
      trailing={
        action && <AccessButton kind={action.kind} title={title} onPress={action.perform} />
      }
    />
  );
}

export function PhotoAccessRow(): ReactElement {
  const { t } = useTranslation('settings');
  const access = usePhotoAccessQuery().data;
  const changeAccess = useChangePhotoAccessMutation();
  const title = t('photos.title');
  const kind = access === 'full' || access === 'limited' ? 'change' : 'allow';
  return (
    <ListRow
      icon="image"
      title={title}
      subtitle={access && t(`photos.status.${access}`)}
      trailing={
        access && <AccessButton kind={kind} title={title} onPress={() => changeAccess.mutate()} />
      }
    />
  );
}
