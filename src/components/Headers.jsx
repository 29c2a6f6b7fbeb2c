import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

/** The large title of a tab. `children` sit at its right. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
      <View className="shrink">
        <Text variant="title" isHeading>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textMuted" maxScale={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}

/** The header of a pushed screen. `children` sit at its right. */
export function StackHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="back"
        tone="surface"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {title && (
        <Text variant="subtitle" maxScale={1.2} isHeading className="flex-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function SectionHeader({ title }) {
  return (
    <Text
      variant="micro"
      weight="bold"
      color="textMuted"
      maxScale={1.8}
      isHeading
      className="-mb-1 mt-2 px-1 uppercase"
      style={{ letterSpacing: 0.8 }}
    >
      {title}
    </Text>
  );
}
