import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Bottle } from '../../components/bottle/Bottle';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader, StackHeader } from '../../components/Headers';
import { InfoRow } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

const SECTIONS = {
  method: [
    { icon: 'bell', textKey: 'settings.about.cue' },
    { icon: 'glass', textKey: 'settings.about.action' },
    { icon: 'trophy', textKey: 'settings.about.reward' },
    { icon: 'health', textKey: 'common.health' },
  ],
  privacy: [
    { icon: 'privacy', textKey: 'settings.about.signedOut' },
    { icon: 'backup', textKey: 'settings.about.signedIn' },
    { icon: 'warning', textKey: 'settings.about.crashes' },
  ],
};

function AboutSection({ name }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`settings.about.${name}`)} />
      <ListCard>
        {SECTIONS[name].map(({ icon, textKey }) => (
          <InfoRow
            key={textKey}
            icon={icon}
            title={t(`${textKey}.title`)}
            message={t(`${textKey}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      gradient="sky"
      header={<StackHeader title={t('settings.about.title')} />}
    >
      <EmptyState
        illustration={<Bottle height={120} remainingMl={1250} />}
        title={t('common.appName')}
        message={t('settings.about.version', { version })}
      />
      <AboutSection name="method" />
      <AboutSection name="privacy" />
      <Text variant="caption" color="textMuted" className="px-1 pt-1">
        {t('settings.about.credits')}
      </Text>
    </Screen>
  );
}
