import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { colors } from '@core/theme/colors';

import { SystemSheet } from './SystemSheet';
import type { FakeShareSheet, SharedItem } from '../fakes/FakeShareSheet';

export function ShareSheetDialog({
  shareSheet,
}: {
  shareSheet: FakeShareSheet;
}): ReactElement | null {
  const [item, setItem] = useState<SharedItem | null>(null);
  useEffect(() => shareSheet.sharedItems.subscribe(setItem), [shareSheet]);
  if (item === null) return null;

  return (
    <SystemSheet title="Share sheet" onClose={() => setItem(null)}>
      {item.kind === 'link' ? (
        <>
          <AppText
            testID="shared-link"
            variant="numberSmall"
            color={colors.textSecondary}
            selectable
          >
            {item.url}
          </AppText>
          <Button label="Open link" onPress={() => Linking.openURL(item.url)} />
        </>
      ) : (
        <Image source={item.fileUri} alt="Shared image" contentFit="contain" style={styles.image} />
      )}
    </SystemSheet>
  );
}

const styles = StyleSheet.create({ image: { height: 320 } });
