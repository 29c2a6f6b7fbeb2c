import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ThemeScope } from '../context/ThemeContext';
import { useWindowLayout } from '../hooks/useLayout';
import { IconButton } from './Button';
import { Text } from './Text';

const SPRING = { duration: 380, dampingRatio: 1 };
const EXIT_DURATION_MS = 200;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;

/**
 * A bottom sheet that is open while mounted. `ref.current.dismiss()`, a drag,
 * the scrim, Android's back button and a change of screen slide it out and then
 * call `onClose`. Only `dismiss()` has an effect while `isLocked`.
 */
export function Sheet({
  ref,
  title,
  footer,
  isLocked = false,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const { topInset, bottomInset } = useWindowLayout();
  const isFocused = useIsFocused();
  const [isDismissalRequested, setIsDismissalRequested] = useState(false);
  const isDismissing = isDismissalRequested || (!isFocused && !isLocked);
  const offset = useSharedValue(windowHeight);

  useImperativeHandle(ref, () => ({
    dismiss: () => setIsDismissalRequested(true),
  }));

  useEffect(() => {
    offset.value = isDismissing
      ? withTiming(windowHeight, { duration: EXIT_DURATION_MS })
      : withSpring(0, SPRING);
  }, [isDismissing, offset, windowHeight]);

  useEffect(() => {
    const timeoutId = isDismissing
      ? setTimeout(onClose, EXIT_DURATION_MS)
      : null;
    return () => clearTimeout(timeoutId);
  }, [isDismissing, onClose]);

  function requestDismissal() {
    if (!isLocked) {
      setIsDismissalRequested(true);
    }
  }

  const dragGesture = Gesture.Pan()
    .enabled(!isLocked)
    .activeOffsetY(8)
    .onUpdate(event => offset.set(Math.max(event.translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(setIsDismissalRequested, true);
      } else {
        offset.set(withSpring(0, SPRING));
      }
    });
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.value / windowHeight,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestDismissal}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="sheet-scrim"
              className="flex-1 bg-scrim"
              onPress={requestDismissal}
            />
          </Animated.View>
          <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <Animated.View
              style={[styles.panel, { marginTop: topInset }, panelStyle]}
            >
              <View
                onAccessibilityEscape={requestDismissal}
                className="shrink rounded-t-sheet bg-surface"
                style={{ paddingBottom: bottomInset + 4 }}
              >
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false} className="pl-5 pr-2 pt-2.5">
                    <View className="mr-3 h-1 w-10 self-center rounded-full bg-border" />
                    <View className="flex-row items-center pt-1">
                      <Text
                        variant="heading"
                        maxScale={1.4}
                        isHeading
                        className="flex-1"
                      >
                        {title}
                      </Text>
                      <IconButton
                        icon="close"
                        label={t('common.close')}
                        onPress={requestDismissal}
                      />
                    </View>
                  </View>
                </GestureDetector>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                >
                  <View className="gap-3 px-5 py-2">{children}</View>
                </ScrollView>
                {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
              </View>
            </Animated.View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
});
