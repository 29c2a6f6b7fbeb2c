import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { usePalette } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_DURATION_MS = 5000;
const NO_ANIMATION = { type: 'timing', duration: 0 };

/** @param {{message: string, isError?: boolean, onUndo?: () => void}} content */
export function showSnackbar(content) {
  Toast.show({ props: content });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function Snackbar({ message, isError, onUndo, onDismiss, style }) {
  const { t } = useTranslation();
  const boxShadow = `0 6px 20px ${usePalette().shadow}`;

  function handleUndo() {
    onDismiss();
    onUndo();
  }

  return (
    <View
      className="w-full max-w-content px-5"
      style={{ marginBottom: style.marginBottom }}
    >
      <View
        className="flex-row items-center gap-3 rounded-card bg-inverseSurface py-2 pl-5 pr-2"
        style={{ boxShadow, minHeight: style.minHeight }}
      >
        <Icon
          name={isError ? 'error' : 'success'}
          color={isError ? 'reward' : 'inverseAccent'}
        />
        <Text
          weight="medium"
          color="inverseText"
          maxScale={1.4}
          className="flex-1"
        >
          {message}
        </Text>
        {onUndo && (
          <Touchable
            label={t('common.undo')}
            onPress={handleUndo}
            className="px-3"
          >
            <Text weight="bold" color="inverseAccent" maxScale={1.4}>
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/**
 * Shows what `showSnackbar` is given. `bottomOffset` is a margin instead of the
 * library's option, so that a visible snackbar follows a change of screen.
 */
export function SnackbarHost({ bottomOffset, minHeight }) {
  const isMotionReduced = useReducedMotion();
  const renderSnackbar = ({ isVisible, hide, props }) =>
    isVisible && (
      <Snackbar
        {...props}
        onDismiss={hide}
        style={{ marginBottom: bottomOffset, minHeight }}
      />
    );
  return (
    <Toast
      type="snackbar"
      config={{ snackbar: renderSnackbar }}
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
      visibilityTime={VISIBLE_DURATION_MS}
      animationConfig={
        isMotionReduced ? NO_ANIMATION : { type: 'timing', duration: 180 }
      }
    />
  );
}
