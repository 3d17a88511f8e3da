import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SectionHeader } from '@/components/SectionHeader';
import { showToast } from '@/components/toast';
import type { StreetMap, StreetMapList } from '@/features/maps/listStreetMaps';
import { useRemoveStreetMapMutation } from '@/features/maps/queries';
import { spacing } from '@core/theme/metrics';

import { StreetMapCard } from './StreetMapCard';

function CardSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <View style={styles.cards}>{children}</View>
    </View>
  );
}

export function StreetMapSections({ imported, bundled }: StreetMapList): ReactElement {
  const { t } = useTranslation('maps');
  const removeMutation = useRemoveStreetMapMutation();
  // The selection outlives the dialog, so that its text stays while it fades out.
  const [selectedMap, setSelectedMap] = useState<StreetMap | null>(null);
  const [isDialogVisible, setDialogVisible] = useState(false);

  function requestRemoval(map: StreetMap): void {
    setSelectedMap(map);
    setDialogVisible(true);
  }

  function removeMap({ id, name }: StreetMap): void {
    setDialogVisible(false);
    removeMutation.mutate(id, { onSuccess: () => showToast(t('removed', { name })) });
  }

  return (
    <>
      {imported.length > 0 && (
        <CardSection title={t('sections.imported')}>
          {imported.map((map) => (
            <StreetMapCard key={map.id} map={map} onRemove={() => requestRemoval(map)} />
          ))}
        </CardSection>
      )}
      <CardSection title={t('sections.bundled')}>
        {bundled.map((map) => (
          <StreetMapCard key={map.id} map={map} />
        ))}
      </CardSection>
      {selectedMap && (
        <ConfirmDialog
          isVisible={isDialogVisible}
          isDestructive
          title={t('remove.title')}
          message={t('remove.message', { name: selectedMap.name })}
          confirmLabel={t('remove.confirm')}
          onConfirm={() => removeMap(selectedMap)}
          onCancel={() => setDialogVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
