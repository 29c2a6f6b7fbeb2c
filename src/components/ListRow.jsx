import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-1.5';

/** A row that opens something (`onPress`) or holds a control (`children`). */
export function ListRow({
  icon,
  title,
  value,
  isDestructive = false,
  isBusy = false,
  disabled = false,
  onPress,
  children,
}) {
  const palette = usePalette();
  const titleColor = isDestructive ? 'danger' : 'text';
  const iconColor = isDestructive ? 'danger' : 'accent';
  const content = (
    <>
      <View className="w-6 items-center">
        <Icon name={icon} color={disabled ? 'textMuted' : iconColor} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          weight="medium"
          color={disabled ? 'textMuted' : titleColor}
          className="shrink"
        >
          {title}
        </Text>
        {value && (
          <Text color="textMuted" className="shrink">
            {value}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        {content}
        {children}
      </View>
    );
  }
  return (
    <Touchable
      label={value ? `${title}, ${value}` : title}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      {content}
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator color={palette.accent} />
        </View>
      )}
      {!isBusy && !disabled && <Icon name="next" size={13} color="textMuted" />}
    </Touchable>
  );
}
