import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { radii, sizes, spacing } from '../../themes/metrics';
import {
  createThemedStyles,
  usePalette,
  useThemeScheme,
} from '../../themes/theme-context';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
} from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { CircleXIcon, SearchIcon } from '../icons/icons';
import { Caption } from '../text/Caption';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'inputMode' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  errorMessage?: string;
  isLoading?: boolean;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  errorMessage,
  isLoading,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const colorScheme = useThemeScheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  function clearText() {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator
            aria-label={t('searching')}
            color={palette.success}
            style={styles.spinner}
          />
        ) : (
          <Icon icon={SearchIcon} />
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.textMuted}
          selectionColor={palette.primary}
          keyboardAppearance={colorScheme}
          // On the iOS number pad, a return key type adds a toolbar.
          enterKeyHint={
            inputProps.inputMode === 'numeric' ? undefined : 'search'
          }
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // The keyboard and autofill must not learn residents' names.
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          spellCheck={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon={CircleXIcon}
            color="textMuted"
            label={t('action.clearText')}
            onPress={clearText}
          />
        )}
      </View>
      {errorMessage && (
        <Caption role="alert" color="danger">
          {errorMessage}
        </Caption>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingStart: spacing.lg,
    borderWidth: sizes.focusBorder,
    borderColor: palette.input,
    borderRadius: radii.field,
    backgroundColor: palette.input,
  },
  focused: { borderColor: palette.success },
  invalid: { borderColor: palette.danger },
  spinner: { width: sizes.icon },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.md,
    color: palette.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.row.fontSize,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
