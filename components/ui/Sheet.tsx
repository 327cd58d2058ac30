import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { colors, durationsMs, radii } from '@/config/tokens';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Stays pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const columnStyle = useColumnStyle();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Animated.View
          entering={FadeInDown.duration(durationsMs.shift)}
          style={[styles.sheet, columnStyle, { paddingBottom: bottomInset }]}
        >
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-groove" />
          <View className="flex-row items-center gap-3 px-5 py-2">
            <Text role="heading" variant="section" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4 px-5 pb-5 pt-2"
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-1 px-5 pb-4">{footer}</View>}
        </Animated.View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0" />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    maxHeight: '90%',
    backgroundColor: colors.panel,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
