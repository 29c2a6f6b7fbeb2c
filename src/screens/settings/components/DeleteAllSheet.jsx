import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { DeletionSheet } from '../../../components/DeletionSheet';
import { ProgressBar } from '../../../components/ProgressBar';
import { showSnackbar } from '../../../components/Snackbar';
import { useActions, useAppState } from '../../../context/StoreContext';

export function DeleteAllSheet({ onClose }) {
  const { t } = useTranslation();
  const { deleteAllData } = useActions();
  const isSignedIn = useAppState(state => state.account !== null);
  const cannotSync = useAppState(state =>
    ['offline', 'paused'].includes(state.syncStatus),
  );
  const [fraction, setFraction] = useState(null);

  async function deleteData() {
    await deleteAllData(setFraction).finally(() => setFraction(null));
    showSnackbar({ message: t('settings.deleteAll.done') });
  }

  return (
    <DeletionSheet
      title={t('settings.deleteAll.question')}
      message={t(
        isSignedIn
          ? 'settings.deleteAll.everywhere'
          : 'settings.deleteAll.thisPhone',
      )}
      errorKey="settings.deleteAll.error"
      onSubmit={deleteData}
      onClose={onClose}
    >
      {cannotSync && (
        <Banner
          icon="offline"
          title={t('settings.deleteAll.offlineTitle')}
          message={t('settings.deleteAll.offline')}
        />
      )}
      {fraction !== null && (
        <ProgressBar
          label={t('settings.deleteAll.title')}
          fraction={fraction}
        />
      )}
    </DeletionSheet>
  );
}
