import { View } from 'react-native';
import { CheckMark } from './CheckMark';
import { IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{options: {value: any, icon: string, title: string, detail?: string}[]}} props */
export function ChoiceList({ label, options, value, onChange }) {
  return (
    <View accessibilityRole="radiogroup" aria-label={label} className="gap-2.5">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={[option.title, option.detail].filter(Boolean).join(', ')}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`flex-row items-center gap-3 rounded-[20px] border-2 bg-surface p-3 pr-4 ${isSelected ? 'border-accent' : 'border-border'}`}
          >
            <IconTile name={option.icon} />
            <View className="flex-1">
              <Text variant="large" weight="bold">
                {option.title}
              </Text>
              {option.detail && (
                <Text variant="caption" color="textMuted">
                  {option.detail}
                </Text>
              )}
            </View>
            <View
              className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent bg-accent' : 'border-track'}`}
            >
              {isSelected && <CheckMark size={12} color="onAccent" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
