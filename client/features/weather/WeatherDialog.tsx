import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { colors } from '@core/theme/colors';
import type { WeatherContent } from '@core/weather/describeWeather';

interface WeatherDialogProps {
  isVisible: boolean;
  content: WeatherContent;
  onClose: () => void;
}

export function WeatherDialog({ isVisible, content, onClose }: WeatherDialogProps): ReactElement {
  const { t } = useTranslation('weather');
  return (
    <Dialog isVisible={isVisible} title={t('title')} onClose={onClose}>
      <AppText variant="bodyStrong" isCentered>
        {content.text}
      </AppText>
      {content.explanations.map((explanation) => (
        <AppText key={explanation} color={colors.textSecondary} isCentered>
          {explanation}
        </AppText>
      ))}
      {content.attribution !== null && (
        <AppText variant="footnote" color={colors.textMuted} isCentered>
          {content.attribution}
        </AppText>
      )}
      <Button label={t('close')} onPress={onClose} />
    </Dialog>
  );
}
