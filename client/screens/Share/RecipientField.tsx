import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { MAX_RECIPIENT_LABEL_LENGTH } from '@/features/shares/share';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';
import { typography } from '@core/theme/typography';

interface RecipientFieldProps {
  value: string;
  isDisabled: boolean;
  isFocused: boolean;
  onChange: (value: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** The whole row focuses the input, which alone would be too small a target. */
export function RecipientField({
  value,
  isDisabled,
  isFocused,
  onChange,
  onFocusChange,
}: RecipientFieldProps): ReactElement {
  const { t } = useTranslation('shares');
  const inputRef = useRef<TextInput>(null);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.row}
    >
      <IconTile icon="user" color={isFocused ? colors.accent : colors.text} />
      <View style={styles.field}>
        <AppText variant="bodyStrong" aria-hidden>
          {t('form.label.title')}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label={t('form.label.title')}
          value={value}
          readOnly={isDisabled}
          onChangeText={onChange}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          placeholder={t('form.label.placeholder')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxLength={MAX_RECIPIENT_LABEL_LENGTH}
          maxFontSizeMultiplier={2}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          keyboardAppearance="dark"
          style={[styles.input, value === '' && styles.emptyInput]}
        />
      </View>
      {!isDisabled && !isFocused && <Icon name="edit-2" size={16} color={colors.textMuted} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  field: { flex: 1 },
  // A line height on a single-line input moves its text off center on iOS.
  input: {
    minHeight: typography.body.lineHeight,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  emptyInput: { fontSize: typography.caption.fontSize },
});
