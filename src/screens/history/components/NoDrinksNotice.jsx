import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';

export function NoDrinksNotice({ hint }) {
  const { t } = useTranslation();
  return (
    <View className="mt-2 flex-row items-center gap-3 rounded-2xl bg-surfaceMuted p-3">
      <IconTile name="glass" tone="accent" isRound />
      <View className="flex-1">
        <Text weight="semibold">{t('history.empty')}</Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </View>
    </View>
  );
}
