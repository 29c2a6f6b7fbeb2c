import { ActivityIndicator, View } from 'react-native';
import { BUTTON_HEIGHT } from '../constants/layout';
import { usePalette } from '../context/ThemeContext';
import { Icon, TONES } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ...TONES.solid, shadow: 'accentShadow' },
  secondary: TONES.accent,
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: TONES.danger,
  celebration: { background: 'onCelebration', foreground: 'celebrationTop' },
  plain: { foreground: 'accent' },
};

/** A full-height pill. `children` replaces `label` as the visible text. */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  height = variant === 'plain' ? 44 : BUTTON_HEIGHT,
  isBusy = false,
  disabled = false,
  children,
  ...touchableProps
}) {
  const palette = usePalette();
  const { background, foreground, shadow } =
    disabled && variant !== 'plain' ? TONES.muted : VARIANTS[variant];
  const style = {
    minHeight: height,
    backgroundColor: palette[background],
    boxShadow: shadow && `0 6px 16px ${palette[shadow]}`,
  };
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className="flex-row items-center justify-center gap-2.5 rounded-full px-5 py-2"
      style={style}
      {...touchableProps}
    >
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator color={palette[foreground]} />
        </View>
      )}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      {children ?? (
        <Text
          variant={variant === 'plain' ? 'body' : 'large'}
          weight="semibold"
          color={foreground}
          maxScale={1.4}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={foreground} />
      )}
    </Touchable>
  );
}

/** A round button with only an icon. Without `tone` it has no background. */
export function IconButton({
  icon,
  tone,
  size = 44,
  disabled,
  ...touchableProps
}) {
  const palette = usePalette();
  const { background, foreground = 'textMuted' } =
    TONES[disabled ? 'muted' : tone] ?? {};
  const style = {
    width: size,
    height: size,
    opacity: disabled ? 0.5 : 1,
    backgroundColor: palette[background],
    boxShadow: tone === 'surface' ? `0 2px 8px ${palette.shadow}` : undefined,
  };
  return (
    <Touchable
      disabled={disabled}
      className="items-center justify-center rounded-full"
      style={style}
      {...touchableProps}
    >
      <Icon name={icon} size={Math.round(size * 0.36)} color={foreground} />
    </Touchable>
  );
}
