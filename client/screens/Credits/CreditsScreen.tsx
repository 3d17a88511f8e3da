import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';

const SECTIONS = [
  { key: 'maps', items: ['openStreetMap', 'gshhg', 'naturalEarth', 'geoNames'] },
  { key: 'weather', items: ['climate', 'era5', 'elevation'] },
  { key: 'design', items: ['fonts', 'icons'] },
  { key: 'software', items: ['libraries'] },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  return (
    <ScrollScreen>
      {SECTIONS.map(({ key, items }) => (
        <ListGroup key={key} title={t(`sections.${key}`)}>
          {items.map((item) => (
            <ListRow
              key={item}
              title={t(`items.${item}.title`)}
              subtitle={t(`items.${item}.message`)}
            />
          ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}
