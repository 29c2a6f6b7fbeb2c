import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from './ActionSheet';
import { Text } from './Text';
import { TextField } from './TextField';

/** Confirms a deletion that cannot be undone by having the user type DELETE. */
export function DeletionSheet({ title, message, children, ...sheetProps }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const word = t('common.deletion.word');
  return (
    <ActionSheet
      title={title}
      button={{
        label: t('common.deletion.confirm'),
        variant: 'danger',
        disabled: text.trim().toUpperCase() !== word,
      }}
      {...sheetProps}
    >
      <Text color="textMuted">{message}</Text>
      {children}
      <TextField
        label={t('common.deletion.label', { word })}
        value={text}
        autoCapitalize="characters"
        autoComplete="off"
        onChangeText={setText}
      />
    </ActionSheet>
  );
}
