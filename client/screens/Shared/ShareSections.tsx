import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { isEnded, isUnfinished, type Share } from '@/features/shares/share';
import type { Timestamp } from '@core/activity/types';
import { spacing } from '@core/theme/metrics';

import { ActiveShareCard } from './ActiveShareCard';
import { EndedShareRow } from './EndedShareRow';
import { FailedShareCard } from './FailedShareCard';
import { UploadingShareCard } from './UploadingShareCard';

/** What needs the user comes first, so that a long list of active links cannot hide it. */
export function ShareSections({ shares, now }: { shares: Share[]; now: Timestamp }): ReactElement {
  const { t } = useTranslation('shares');
  const endedRows = shares
    .filter(isEnded)
    .map((share) => <EndedShareRow key={share.id} share={share} />);
  const cardsBySection = {
    sending: shares
      .filter(isUnfinished)
      .map((share) => <UploadingShareCard key={share.id} share={share} />),
    failed: shares
      .filter((share) => share.state === 'failed')
      .map((share) => <FailedShareCard key={share.id} share={share} />),
    active: shares
      .filter((share) => share.state === 'active')
      .map((share) => <ActiveShareCard key={share.id} share={share} now={now} />),
    ended: endedRows.length === 0 ? [] : [<ListGroup key="ended">{endedRows}</ListGroup>],
  };

  return (
    <>
      {(['sending', 'failed', 'active', 'ended'] as const)
        .filter((section) => cardsBySection[section].length > 0)
        .map((section) => (
          <FadeInView key={section}>
            <SectionHeader title={t(`list.sections.${section}`)} />
            <View style={styles.cards}>{cardsBySection[section]}</View>
          </FadeInView>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
