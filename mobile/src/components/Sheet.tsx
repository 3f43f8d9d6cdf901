import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { spacing, useAppTheme } from '../theme';
import { SheetBackground, SheetHandle } from './sheetParts';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { useToastDismissal } from './ToastProvider';
import { useBackButton } from './useBackButton';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useConfirmDiscard } from './useLeaveGuard';

const FADE_DURATION_MS = 150;
/** Keeps a strip of the backdrop visible above the tallest sheet. */
const BACKDROP_MINIMUM_HEIGHT = 48;

type SheetPhase = 'opening' | 'open';

/** Null outside a sheet. */
export const SheetPhaseContext = createContext<SheetPhase | null>(null);

interface SheetProps {
  title: string;
  /** Shown above the title. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Turns off swipe-to-close, and makes the backdrop and Android Back ask before closing. */
  hasUnsavedChanges?: boolean;
  /** Set for content that handles drags itself. Must not change while the sheet is open. */
  hasOwnGestures?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

function SheetContent({ title, header, footer, children }: SheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { scrollRef, contentRef, revealFocusedInput } = useFocusedInputScroll();
  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        {header}
        <Text variant="section" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </BottomSheetScrollView>
  );
}

function VisibleSheet(props: SheetProps): ReactElement {
  const { title, hasUnsavedChanges = false, onClose } = props;
  const { t } = useTranslation('common');
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const confirmDiscard = useConfirmDiscard();
  const [phase, setPhase] = useState<SheetPhase>('opening');
  const topInset = insets.top + BACKDROP_MINIMUM_HEIGHT;

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useSheetRegistration();
  useToastDismissal();
  useBackButton(requestClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={requestClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label={t('close')}
          // The second tap of a double tap on the opening control lands here.
          disabled={phase === 'opening'}
          onPress={requestClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <BottomSheet
          // The default would merge all controls into one screen reader element on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={!hasUnsavedChanges}
          enableContentPanningGesture={!props.hasOwnGestures}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          maxDynamicContentSize={height - topInset}
          topInset={topInset}
          onChange={() => setPhase('open')}
          onClose={onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <SheetPhaseContext value={phase}>
            <SheetContent {...props} />
          </SheetPhaseContext>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

/**
 * A bottom sheet that is open for as long as it is mounted; `onClose` has to unmount it.
 * It is hidden while another screen covers its own.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsScreenFocused() ? <VisibleSheet {...props} /> : null;
}

/** Lets list rows, which have their own padding, span the width of a `Sheet`. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  title: { fontSize: 20, lineHeight: 26 },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
  rows: { marginHorizontal: -spacing.lg },
});
