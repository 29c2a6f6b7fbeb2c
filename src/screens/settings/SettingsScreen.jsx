import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { SectionHeader, TabHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { AccountCard } from '../account/components/AccountCard';
import { AccountSection } from '../account/components/AccountSection';
import { DataSection } from './components/DataSection';
import { DaySection } from './components/DaySection';
import { DisplaySection } from './components/DisplaySection';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const openSheet = Component => setSheet({ Component });

  return (
    <Screen hasTabBar>
      <TabHeader title={t('settings.title')} />
      <AccountCard />
      <DaySection onOpenSheet={openSheet} />
      <DisplaySection onOpenSheet={openSheet} />
      <DataSection onOpenSheet={openSheet} />
      <AccountSection onOpenSheet={openSheet} />
      <SectionHeader title={t('common.appName')} />
      <ListCard>
        <ListRow
          icon="info"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      {sheet && <sheet.Component onClose={() => setSheet(null)} />}
    </Screen>
  );
}
