import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { playHaptic } from '@/components/haptics';
import { HeaderButton } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import type { PhotoMatches } from '@/features/photos/loadPhotoMatches';
import { useSavePhotoMatchesMutation } from '@/features/photos/queries';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@core/theme/metrics';

import { DiscardGuard } from './DiscardGuard';
import { PhotoGrid } from './PhotoGrid';
import { SelectionBar } from './SelectionBar';
import { usePhotoDraft } from './usePhotoDraft';

export function PhotoEditor({ matches }: { matches: PhotoMatches }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation<RootScreenProps<'PhotoMatches'>['navigation']>();
  const [isChoosingCover, setIsChoosingCover] = useState(false);
  const draft = usePhotoDraft(matches);
  const { edits, setCover } = draft;
  const available = draft.candidates.filter(({ isMissing }) => !isMissing);
  const {
    mutate: save,
    isPending,
    isSuccess,
    isError,
  } = useSavePhotoMatchesMutation(matches.activity.id, () => {
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(t('notices.saveFailed'));
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          label={t('common:actions.save')}
          isPrimary
          disabled={isPending || isSuccess}
          onPress={() => save(edits)}
        />
      ),
    });
  }, [navigation, t, isPending, isSuccess, save, edits]);

  useLayoutEffect(() => () => navigation.setOptions({ headerRight: undefined }), [navigation]);

  // An effect, so that the discard guard has been released before the screen is removed.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const handleSetCover = useCallback(
    (assetId: string) => {
      playHaptic('impact');
      setCover(assetId);
      setIsChoosingCover(false);
    },
    [setCover],
  );

  return (
    <Screen>
      {isError && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={t('notices.saveFailed')}
          action={{ label: t('common:actions.retry'), onPress: () => save(edits) }}
          style={styles.saveError}
        />
      )}
      <PhotoGrid
        matches={matches}
        draft={draft}
        isChoosingCover={isChoosingCover}
        onSetCover={handleSetCover}
      />
      {available.length > 0 && (
        <SelectionBar
          selectedCount={available.filter(({ isSelected }) => isSelected).length}
          coverAssetId={draft.coverAssetId}
          isChoosingCover={isChoosingCover}
          onChoosingCoverChange={setIsChoosingCover}
        />
      )}
      <DiscardGuard hasChanges={draft.hasChanges && !isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveError: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
