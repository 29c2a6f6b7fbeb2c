import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Headers';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppState } from '../../../context/StoreContext';
import { useIsKeyboardOpen } from '../../../hooks/useIsKeyboardOpen';
import { useWindowLayout } from '../../../hooks/useLayout';

/**
 * The layout of the sign-in and password screens. While the keyboard is open,
 * the introduction is reduced or hidden, so that the fields and buttons fit.
 */
export function AccountScreen({
  headerTitle,
  icon,
  title,
  message,
  email,
  buttons,
  children,
}) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isCompact = isShort || isKeyboardOpen;
  const isOnline = useAppState(state => state.isOnline);
  return (
    <Screen gradient="sky" header={<StackHeader title={headerTitle} />}>
      {!isOnline && (
        <Banner
          icon="offline"
          title={t('account.offline.title')}
          message={t('account.offline.message')}
        />
      )}
      {(email || !isKeyboardOpen) && (
        <View className={isCompact ? '' : 'pt-4'}>
          <EmptyState icon={!isCompact && icon} title={title} message={message}>
            {email && (
              <Text weight="bold" className="-mt-2 text-center">
                {email}
              </Text>
            )}
          </EmptyState>
        </View>
      )}
      {children}
      <View className="grow justify-end gap-2 pt-2">{buttons}</View>
    </Screen>
  );
}
