import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{options: {value: any, label: string}[]}} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const { haptics } = useServices();

  function selectValue(selectedValue) {
    if (selectedValue !== value) {
      haptics.triggerFeedback('selection');
      onChange(selectedValue);
    }
  }

  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={label}
      className="flex-row rounded-2xl bg-surfaceMuted px-1"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            layoutClassName="flex-1 py-1"
            className={`min-h-9 items-center justify-center rounded-xl ${isSelected ? 'bg-accent' : ''}`}
          >
            <Text
              weight="semibold"
              color={isSelected ? 'onAccent' : 'textMuted'}
              maxScale={1.2}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
