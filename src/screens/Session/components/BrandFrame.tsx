import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/content/AppText';
import BrandMark from '../../../components/content/BrandMark';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import ScrollContent from '../../../components/layout/ScrollContent';
import AppearanceProvider from '../../../theme/AppearanceProvider';
import { maxFontScale, spacing } from '../../../theme/tokens';

interface Props {
  message: string;
  children: ReactNode;
}

/** The always-dark frame of the screens that come before any content. */
export default function BrandFrame({ message, children }: Props): ReactNode {
  return (
    <AppearanceProvider scheme="dark">
      <StatusBar style="light" />
      <ScreenFrame>
        <View aria-hidden style={styles.backdrop}>
          <Image
            source={require('../../../../assets/plan-backdrop.png')}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <ScrollContent>
          <View style={styles.content}>
            <BrandMark />
            <View style={styles.text}>
              <AppText role="heading" variant="largeTitle" style={styles.name}>
                Redloop
              </AppText>
              <AppText
                color="textSubtle"
                maxFontSizeMultiplier={maxFontScale.control}
                style={styles.message}
              >
                {message}
              </AppText>
            </View>
            {children}
          </View>
        </ScrollContent>
      </ScreenFrame>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '62%' },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.gutter, padding: spacing.small },
  text: { marginBottom: spacing.large },
  name: { fontSize: 48, lineHeight: 56 },
  message: { fontSize: 19, lineHeight: 26 },
});
