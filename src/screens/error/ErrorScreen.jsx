import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function ErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const textKey =
    error.name === 'NewerFormatError' ? 'common.newerFormat' : 'common.crash';
  return (
    <Screen
      gradient="sky"
      footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}
    >
      <View className="grow justify-center">
        <EmptyState
          icon="warning"
          tone="reward"
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
        />
      </View>
    </Screen>
  );
}
