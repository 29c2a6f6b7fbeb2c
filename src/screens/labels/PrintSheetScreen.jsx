import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useActions, useAppState } from '../../context/StoreContext';
import { useTask } from '../../hooks/useTask';
import { formatLength } from '../../localization/formatters';
import { MarkDiagram } from './components/MarkDiagram';
import { WaterHeightSheet } from './components/WaterHeightSheet';

export function PrintSheetScreen() {
  const { t } = useTranslation();
  const { shareLabelSheet } = useActions();
  const { waterHeightMm, lengthUnit } = useAppState(state => state.preferences);
  const { runTask, isBusy, errorMessage } = useTask('labels.print.error');
  const [heightRequest, setHeightRequest] = useState(null);

  function sharePdf() {
    if (waterHeightMm) {
      runTask(shareLabelSheet);
    } else {
      setHeightRequest({ shouldShare: true });
    }
  }

  const footer = (
    <>
      <InlineError message={errorMessage} />
      <Button
        label={t('labels.print.share')}
        icon="share"
        isBusy={isBusy}
        onPress={sharePdf}
      />
    </>
  );
  return (
    <Screen
      header={<StackHeader title={t('labels.print.title')} />}
      footer={footer}
    >
      <Text color="textMuted">{t('labels.print.message')}</Text>
      <Card>
        <MarkDiagram />
      </Card>
      <ListCard>
        <ListRow
          icon="ruler"
          title={t('labels.print.waterHeight')}
          value={
            waterHeightMm
              ? formatLength(waterHeightMm, lengthUnit)
              : t('labels.print.notSet')
          }
          onPress={() => setHeightRequest({ shouldShare: false })}
        />
      </ListCard>
      {heightRequest && (
        <WaterHeightSheet
          {...heightRequest}
          onClose={() => setHeightRequest(null)}
        />
      )}
    </Screen>
  );
}
