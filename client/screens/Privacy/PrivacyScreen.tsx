import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { colors } from '@core/theme/colors';

const SECTIONS = [
  { key: 'sent', items: ['weather', 'stories', 'card'] },
  { key: 'phone', items: ['workouts', 'photos', 'maps'] },
  { key: 'limits', items: ['link', 'messenger', 'host'] },
] as const;

const ICONS = {
  weather: 'cloud',
  stories: 'lock',
  card: 'credit-card',
  workouts: 'activity',
  photos: 'image',
  maps: 'map',
  link: 'link',
  messenger: 'message-circle',
  host: 'server',
} as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <ScrollScreen>
      <AppText color={colors.textSecondary} isCentered>
        {t('introduction')}
      </AppText>
      {SECTIONS.map(({ key, items }) => (
        <ListGroup key={key} title={t(`sections.${key}`)}>
          {items.map((item) => (
            <ListRow
              key={item}
              icon={ICONS[item]}
              title={t(`items.${item}.title`)}
              subtitle={t(`items.${item}.message`)}
            />
          ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}
