import { useState } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';
import { FONT_FAMILIES } from '../constants/typography';
import { useTheme } from '../context/ThemeContext';
import { InlineError } from './InlineError';
import { Text } from './Text';

export function getBorderClass(hasError, isFocused) {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-accent' : 'border-border';
}

/** A themed input without a frame; its owner draws the focus state. */
export function TextInput({ label, weight = 'medium', style, ...inputProps }) {
  const { name, palette } = useTheme();
  const baseStyle = {
    fontFamily: FONT_FAMILIES[weight],
    color: palette.text,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
  return (
    <NativeTextInput
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance={name}
      placeholderTextColor={palette.textMuted}
      selectionColor={palette.waterTop}
      style={[baseStyle, style]}
      {...inputProps}
    />
  );
}

/** A labelled input with its hint or error. `children` sit inside, at its right. */
export function TextField({
  label,
  hint,
  errorMessage,
  children,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-1.5">
      <Text
        variant="caption"
        weight="semibold"
        color="textMuted"
        className="px-1"
      >
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-2xl border-2 bg-surface pl-4 pr-1 ${getBorderClass(errorMessage, isFocused)}`}
      >
        <TextInput
          label={label}
          maxFontSizeMultiplier={1.6}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ flex: 1, minWidth: 0, minHeight: 52, fontSize: 17 }}
          {...inputProps}
        />
        {children}
      </View>
      <InlineError message={errorMessage} isCentered={false} />
      {hint && !errorMessage && (
        <Text variant="caption" color="textMuted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
