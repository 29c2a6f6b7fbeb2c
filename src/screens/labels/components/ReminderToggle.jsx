import { useTranslation } from 'react-i18next';
import { Toggle } from '../../../components/Toggle';
import { useAppState } from '../../../context/StoreContext';

/** A label's switch. It still saves while the system blocks notifications. */
export function ReminderToggle(toggleProps) {
  const { t } = useTranslation();
  const permission = useAppState(state => state.reminderPermission);
  const isBlocked = permission !== null && permission.status !== 'granted';
  return <Toggle warning={isBlocked && t('labels.blocked')} {...toggleProps} />;
}
