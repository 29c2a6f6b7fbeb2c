import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipButton } from '../../../components/Chip';
import { Icon, IconTile } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useActions, useAppState } from '../../../context/StoreContext';
import { useActionRunner } from '../../../hooks/useTask';
import { useSyncStatusText } from '../useSyncStatusText';

const STATUS_TILES = {
  idle: { name: 'backup' },
  syncing: { name: 'sync' },
  offline: { name: 'offline', tone: 'muted' },
  paused: { name: 'warning', tone: 'reward' },
};

function AccountSummary({ tile, title, detail, children }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile {...tile} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink grow basis-32">
          <Text
            weight="bold"
            maxScale={1.5}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {title}
          </Text>
          <Text variant="caption" color="textMuted" maxScale={1.6}>
            {detail}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

function SignedInCard({ email }) {
  const { t } = useTranslation();
  const { syncNow } = useActions();
  const syncStatus = useAppState(state => state.syncStatus);
  const syncProgress = useAppState(state => state.syncProgress);
  const count = useAppState(state => state.rejectedRowCount);
  const statusText = useSyncStatusText();
  return (
    <>
      <Card className="gap-3 p-4">
        <AccountSummary
          tile={STATUS_TILES[syncStatus]}
          title={email}
          detail={statusText}
        >
          {syncStatus === 'idle' && (
            <IconButton
              icon="sync"
              label={t('account.syncNow')}
              onPress={syncNow}
            />
          )}
          {syncStatus === 'paused' && (
            <ChipButton text={t('account.syncNow')} onPress={syncNow} />
          )}
        </AccountSummary>
        {syncProgress !== null && (
          <ProgressBar label={statusText} fraction={syncProgress} />
        )}
      </Card>
      {count > 0 && (
        <Banner
          icon="warning"
          title={t('account.rejected.title', { count })}
          message={t('account.rejected.message', { count })}
        />
      )}
    </>
  );
}

function SignedOutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismissSessionNotice } = useActions();
  const hasSessionEnded = useAppState(state => state.hasSessionEnded);
  const runAction = useActionRunner();
  return (
    <>
      {hasSessionEnded && (
        <Banner
          icon="signOut"
          title={t('account.sessionEnded.title')}
          message={t('account.sessionEnded.message')}
          actionLabel={t('common.dismiss')}
          onAction={() => runAction(dismissSessionNotice)}
        />
      )}
      <Touchable
        label={`${t('account.signIn')}. ${t('account.signInDetail')}`}
        onPress={() => navigation.navigate('SignIn')}
      >
        <Card>
          <AccountSummary
            tile={STATUS_TILES.idle}
            title={t('account.signIn')}
            detail={t('account.signInDetail')}
          >
            <Icon name="next" size={13} color="textMuted" />
          </AccountSummary>
        </Card>
      </Touchable>
    </>
  );
}

export function AccountCard() {
  const account = useAppState(state => state.account);
  return account ? <SignedInCard email={account.email} /> : <SignedOutCard />;
}
