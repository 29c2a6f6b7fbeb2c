import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findDayWindowError } from '../domain/settings';
import { useFormatters } from '../hooks/useFormatters';
import { Icon } from './Icon';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TimeWheel } from './wheels/TimeWheel';

const WINDOW_ENDS = [
  { name: 'dayStart', icon: 'sun' },
  { name: 'dayEnd', icon: 'moon' },
];

/** Edits `{dayStart, dayEnd}` with one wheel, and says why a window is refused. */
export function DayWindowField({ dayWindow, onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [activeName, setActiveName] = useState('dayStart');
  const errorCode = findDayWindowError(dayWindow);

  return (
    <View className="gap-2">
      <View
        accessibilityRole="radiogroup"
        aria-label={t('settings.dayWindow')}
        className="flex-row gap-2"
      >
        {WINDOW_ENDS.map(({ name, icon }) => (
          <Touchable
            key={name}
            role="radio"
            label={`${t(`common.${name}`)}, ${formatTime(dayWindow[name])}`}
            aria-checked={name === activeName}
            onPress={() => setActiveName(name)}
            layoutClassName="flex-1"
            className={`items-center rounded-2xl border-2 py-2.5 ${name === activeName ? 'border-accent bg-accentTint' : 'border-border'}`}
          >
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} size={13} />
              <Text
                variant="caption"
                weight="medium"
                color="textMuted"
                maxScale={1.2}
              >
                {t(`common.${name}`)}
              </Text>
            </View>
            <Text variant="subtitle" maxScale={1.1}>
              {formatTime(dayWindow[name])}
            </Text>
          </Touchable>
        ))}
      </View>
      <InlineError message={errorCode && t(`common.errors.${errorCode}`)} />
      <TimeWheel
        key={activeName}
        time={dayWindow[activeName]}
        onChange={time => onChange({ ...dayWindow, [activeName]: time })}
      />
    </View>
  );
}
