import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { PhotoAccessBanner } from '@/features/photos/PhotoAccessBanner';
import { usePhotoAccessQuery } from '@/features/photos/queries';
import type { LoadedStory } from '@/features/story/useStoryInput';
import { spacing } from '@core/theme/metrics';

import { StreetMapOffer } from './StreetMapOffer';

interface NoticeProps {
  loadedStory: LoadedStory;
  onRetry: () => void;
  onHeightChange: (height: number) => void;
}

/** Shows the most important thing that the story is playing without, if any. */
export function Notice({ loadedStory, onRetry, onHeightChange }: NoticeProps): ReactElement {
  const { t } = useTranslation(['story', 'common']);
  const [isDismissed, setIsDismissed] = useState(false);
  const { data: photoAccess = 'full' } = usePhotoAccessQuery();
  const { input, failedPart } = loadedStory;

  function renderBanner(): ReactElement | null {
    const props = { style: styles.banner, onDismiss: () => setIsDismissed(true) };
    if (isDismissed) return null;
    if (input.isRouteConsentRequired) {
      const action = { label: t('consent.action'), onPress: onRetry };
      return <Banner icon="map" message={t('consent.message')} action={action} {...props} />;
    }
    if (failedPart === null) {
      if (photoAccess !== 'full') return <PhotoAccessBanner {...props} />;
      return input.map?.hasStreetDetail === false ? <StreetMapOffer /> : null;
    }
    const action = { label: t('common:actions.retry'), onPress: onRetry };
    return (
      <Banner
        icon="alert-triangle"
        tone="danger"
        message={t(`errors.${failedPart}`)}
        action={action}
        {...props}
      />
    );
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden view has no width. Its last height stands, so that the camera is not planned again.
        if (layout.width > 0) onHeightChange(Math.round(layout.height));
      }}
    >
      {renderBanner()}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm, marginBottom: spacing.xs } });
