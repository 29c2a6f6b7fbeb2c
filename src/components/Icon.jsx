import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { ICONS } from '../constants/icons';
import { usePalette } from '../context/ThemeContext';

/** Palette keys of a background and of what is drawn on it. */
export const TONES = {
  accent: { background: 'accentTint', foreground: 'accent' },
  solid: { background: 'accent', foreground: 'onAccent' },
  reward: { background: 'rewardTint', foreground: 'rewardText' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  surface: { background: 'surface', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'textMuted' },
};

/** A decorative icon; the enclosing control carries the name. */
export function Icon({ name, size = 18, color = 'accent' }) {
  return (
    <View aria-hidden>
      <FontAwesomeIcon
        icon={ICONS[name]}
        size={size}
        color={usePalette()[color]}
      />
    </View>
  );
}

/** An icon on a tinted tile. */
export function IconTile({
  name,
  tone = 'accent',
  size = 44,
  isRound = false,
}) {
  const { background, foreground } = TONES[tone];
  const style = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.32),
    backgroundColor: usePalette()[background],
  };
  return (
    <View className="items-center justify-center" style={style}>
      <Icon
        name={name}
        size={Math.round(size * 0.42)}
        color={tone === 'reward' ? 'reward' : foreground}
      />
    </View>
  );
}
