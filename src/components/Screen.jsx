import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useWindowLayout } from '../hooks/useLayout';
import { BackgroundFade, Gradient } from './Gradient';

const COLUMN_CLASSES = 'w-full max-w-content self-center px-5';

// Palette keys from top to bottom.
const GRADIENTS = {
  sky: ['accentTint', 'background', 'background'],
  celebration: ['celebrationTop', 'celebrationBottom'],
};

/**
 * The frame of every screen: safe areas, a fixed header, scrolling content, and
 * a footer that stays above the tab bar and the keyboard.
 *
 * @param {{gradient?: keyof GRADIENTS}} props
 */
export function Screen({
  header,
  footer,
  gradient,
  hasTabBar = false,
  children,
}) {
  const { topInset, bottomInset, tabBarClearance } = useWindowLayout();
  const bottomClearance = hasTabBar ? tabBarClearance : bottomInset + 4;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: topInset }}>
      {gradient && <Gradient colors={GRADIENTS[gradient]} />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header && (
          <View className={`${COLUMN_CLASSES} pb-2 pt-1`}>{header}</View>
        )}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View
            className={`${COLUMN_CLASSES} grow gap-3 pt-1`}
            style={{ paddingBottom: footer ? 12 : bottomClearance }}
          >
            {children}
          </View>
        </ScrollView>
        {footer && (
          <View
            className={`${COLUMN_CLASSES} gap-2`}
            style={{ paddingBottom: bottomClearance }}
          >
            {gradient !== 'celebration' && (
              <View className="absolute -top-3 inset-x-0 h-3">
                <BackgroundFade />
              </View>
            )}
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
