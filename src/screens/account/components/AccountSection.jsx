import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { DeletionSheet } from '../../../components/DeletionSheet';
import { SectionHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { showSnackbar } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import { useActions, useAppState } from '../../../context/StoreContext';

function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { signOut } = useActions();
  const count = useAppState(state => state.pendingCount);
  return (
    <ActionSheet
      title={t('account.signOut.question')}
      button={{ label: t('account.signOut.title') }}
      onSubmit={signOut}
      onClose={onClose}
    >
      <Text color="textMuted">{t('account.signOut.message')}</Text>
      {count > 0 && (
        <Banner
          icon="backup"
          title={t('account.signOut.pendingTitle', { count })}
          message={t('account.signOut.pendingMessage')}
        />
      )}
    </ActionSheet>
  );
}

function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const { deleteAccount } = useActions();
  // Kept from the first render, because the account is gone while the sheet closes.
  const [{ email }] = useState(useAppState(state => state.account));

  async function deleteAndConfirm() {
    await deleteAccount();
    showSnackbar({ message: t('account.delete.done') });
  }

  return (
    <DeletionSheet
      title={t('account.delete.question')}
      message={t('account.delete.message', { email })}
      errorKey="common.errors.unexpected"
      onSubmit={deleteAndConfirm}
      onClose={onClose}
    />
  );
}

export function AccountSection({ onOpenSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAppState(state => state.account);
  if (!account) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      <ListCard>
        <ListRow
          icon="password"
          title={t('account.password.row')}
          onPress={() =>
            navigation.navigate('SetPassword', { email: account.email })
          }
        />
        <ListRow
          icon="signOut"
          title={t('account.signOut.title')}
          onPress={() => onOpenSheet(SignOutSheet)}
        />
        <ListRow
          icon="deleteAccount"
          title={t('account.delete.title')}
          isDestructive
          onPress={() => onOpenSheet(DeleteAccountSheet)}
        />
      </ListCard>
    </>
  );
}
