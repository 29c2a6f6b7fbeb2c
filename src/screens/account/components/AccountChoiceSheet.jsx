import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { ChoiceList } from '../../../components/ChoiceList';
import { Text } from '../../../components/Text';
import { useActions } from '../../../context/StoreContext';

const CHOICE_ICONS = { merge: 'accounts', remove: 'delete' };

/** Closing it without a choice cancels the sign-in. */
export function AccountChoiceSheet({ email, onClose }) {
  const { t } = useTranslation();
  const { resolveSignIn } = useActions();
  const [choice, setChoice] = useState(null);
  const options = Object.entries(CHOICE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`account.choice.${value}.title`),
    detail: t(`account.choice.${value}.detail`),
  }));

  function cancelAndClose() {
    resolveSignIn('cancel');
    onClose();
  }

  return (
    <ActionSheet
      title={t('account.choice.title')}
      button={{
        label: t(
          choice ? `account.choice.${choice}.confirm` : 'common.continue',
        ),
        variant: choice === 'remove' ? 'danger' : 'primary',
        disabled: choice === null,
      }}
      cancelLabel={t('common.cancel')}
      onSubmit={() => resolveSignIn(choice)}
      onClose={cancelAndClose}
    >
      <Text color="textMuted">{t('account.choice.message', { email })}</Text>
      <ChoiceList
        label={t('account.choice.title')}
        options={options}
        value={choice}
        onChange={setChoice}
      />
    </ActionSheet>
  );
}
