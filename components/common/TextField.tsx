import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isOptional?: boolean;
  icon?: IconName;
  error?: string;
  /** Shown inside the field, after the text: a counter, for example. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-field';
}

/** With `secureTextEntry`, the field has a button that reveals the text. */
export function TextField({
  label,
  isOptional,
  icon,
  error,
  trailing,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const shapeClass = inputProps.multiline ? 'items-end rounded-card' : 'items-center rounded-[26px]';

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label" className="px-1">
        {label}
        {isOptional && <Text variant="detail" color="muted">{` ${t('common.optional')}`}</Text>}
      </Text>
      <View
        className={`flex-row gap-2.5 border bg-field px-4 ${shapeClass} ${getBorderClass(Boolean(error), isFocused)}`}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-0 py-3 font-medium text-[16px] text-text outline-none ${inputProps.multiline ? 'min-h-24' : 'min-h-[50px]'}`}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="muted"
            className="-mr-2"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
