import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useSettings, useUpdateSettingsMutation } from '@/features/settings/queries';
import type { ShareRequest } from '@/features/shares/createShare';
import type { ShareSource } from '@/features/shares/loadShareSource';
import type { Share } from '@/features/shares/share';
import { SHARE_LIFETIME_DAYS } from '@core/share/expiry';
import { planShare, type ShareOptions } from '@core/share/planShare';
import { buildPreviewCard } from '@core/share/previewCard';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { DiscardLabelDialog } from './DiscardLabelDialog';
import { Note } from './Note';
import { OmissionList } from './OmissionList';
import { PreviewCardView } from './PreviewCardView';
import { RecipientField } from './RecipientField';
import { ShareActionPanel } from './ShareActionPanel';
import { ShareLayout } from './ShareLayout';
import { ShareOptionsGroup } from './ShareOptionsGroup';

interface ShareFormProps {
  source: ShareSource;
  /** Undefined until the user creates a link. */
  share: Share | undefined;
}

export function ShareForm({ source, share }: ShareFormProps): ReactElement {
  const { t } = useTranslation('shares');
  const settings = useSettings();
  const settingsMutation = useUpdateSettingsMutation();
  const [recipientLabel, setRecipientLabel] = useState(share?.recipientLabel ?? '');
  const [options, setOptions] = useState<ShareOptions>({
    includesClips: share?.includesClips ?? true,
    isRouteEndsHidden: share?.isRouteEndsHidden ?? settings.isRouteEndsHidden,
  });
  const [isLabelFocused, setIsLabelFocused] = useState(false);
  const [optionsY, setOptionsY] = useState(0);

  const { activity, route } = source;
  const card = useMemo(
    () => buildPreviewCard(activity, route, settings.units),
    [activity, route, settings.units],
  );
  const plan = useMemo(() => planShare(source, options), [source, options]);
  const isLocked = share !== undefined && share.state !== 'failed';
  const request: ShareRequest = {
    ...options,
    activityId: activity.id,
    activity,
    outlinePath: card.routeSvgPath,
    recipientLabel: recipientLabel.trim() || null,
  };

  function changeOptions(changes: Partial<ShareOptions>): void {
    setOptions({ ...options, ...changes });
    const { isRouteEndsHidden } = changes;
    if (isRouteEndsHidden !== undefined) settingsMutation.mutate({ isRouteEndsHidden });
  }

  return (
    <ShareLayout
      footer={<ShareActionPanel share={share} plan={plan} request={request} />}
      focusedFieldY={isLabelFocused ? optionsY : undefined}
    >
      <PreviewCardView card={card} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.caption}>
        {t(card.routeSvgPath === '' ? 'card.captionWithoutRoute' : 'card.caption')}
      </AppText>
      <View
        onLayout={({ nativeEvent }) => setOptionsY(nativeEvent.layout.y)}
        style={styles.options}
      >
        <ShareOptionsGroup
          recipientField={
            <RecipientField
              value={recipientLabel}
              isDisabled={isLocked}
              isFocused={isLabelFocused}
              onChange={setRecipientLabel}
              onFocusChange={setIsLabelFocused}
            />
          }
          source={source}
          options={options}
          isDisabled={isLocked}
          onChange={changeOptions}
        />
      </View>
      <OmissionList plan={plan} hasRoute={route.length > 0} />
      <Note icon="lock">{t('form.footnote', { dayCount: SHARE_LIFETIME_DAYS })}</Note>
      <DiscardLabelDialog
        hasUnsavedLabel={request.recipientLabel !== (share?.recipientLabel ?? null)}
      />
    </ShareLayout>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs },
  options: { marginVertical: spacing.xs },
});
