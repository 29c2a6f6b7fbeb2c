import { View } from 'react-native';
import { Gradient } from './Gradient';

/** @param {{fraction: number}} props Values above 1 show as full. */
export function ProgressBar({ label, fraction }) {
  const percentage = Math.floor(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2.5 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full overflow-hidden rounded-full"
        style={{ width: `${percentage}%` }}
      >
        <Gradient colors={['waterTop', 'waterBottom']} isHorizontal />
      </View>
    </View>
  );
}
