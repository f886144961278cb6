import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { FieldFrame, InputBox, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  trailing?: ReactNode;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  trailing,
  isDisabled,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, fonts } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <InputBox $hasError={!!error} $isFocused={isFocused}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            {
              flex: 1,
              minWidth: 0,
              alignSelf: 'stretch',
              paddingHorizontal: 14,
              paddingVertical: 12,
              fontFamily: fonts.regular,
              fontSize: 16,
              color: isDisabled ? colors.textSecondary : colors.text,
              // The border of InputBox indicates focus.
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
            style,
          ]}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

export interface PasswordFieldProps extends TextFieldProps {
  /** Makes the password manager offer a new password instead of a saved one. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'components.hideCharacters' : 'components.showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

/** One wide field for a one-time code. It has no `maxLength`, so a pasted "123 456" stays whole. */
export function CodeField(fieldProps: TextFieldProps) {
  const { fonts } = useTheme();
  return (
    <TextField
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
      style={{ fontFamily: fonts.bold, fontSize: 24, letterSpacing: 8, textAlign: 'center' }}
      maxFontSizeMultiplier={1.4}
    />
  );
}

export interface NumberFieldProps extends TextFieldProps {
  unit?: string;
}

export function NumberField({ unit, ...fieldProps }: NumberFieldProps) {
  return (
    <TextField
      inputMode="numeric"
      {...fieldProps}
      trailing={
        <Text color="textSecondary" style={{ paddingRight: 14 }}>
          {unit}
        </Text>
      }
    />
  );
}
