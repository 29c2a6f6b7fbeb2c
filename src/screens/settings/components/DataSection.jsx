import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { SectionHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { useActions, useAppState } from '../../../context/StoreContext';
import { useActionRunner } from '../../../hooks/useTask';
import { DeleteAllSheet } from './DeleteAllSheet';

function ExportRow() {
  const { t } = useTranslation();
  const { exportCsv } = useActions();
  const hasDrinks = useAppState(state => state.dayRange !== null);
  const runAction = useActionRunner();
  const [fraction, setFraction] = useState(null);
  const isBusy = fraction !== null;

  async function exportDrinks() {
    setFraction(0);
    await runAction(() => exportCsv(setFraction), 'settings.export.error');
    setFraction(null);
  }

  const progressText =
    isBusy && t('units.percentage', { value: Math.floor(fraction * 100) });
  return (
    <ListRow
      icon="export"
      title={t('settings.export.title')}
      value={hasDrinks ? progressText : t('settings.export.empty')}
      disabled={!hasDrinks}
      isBusy={isBusy}
      onPress={exportDrinks}
    />
  );
}

export function DataSection({ onOpenSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <ListCard>
        <ExportRow />
        <ListRow
          icon="import"
          title={t('settings.import.title')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="delete"
          title={t('settings.deleteAll.title')}
          isDestructive
          onPress={() => onOpenSheet(DeleteAllSheet)}
        />
      </ListCard>
    </>
  );
}
