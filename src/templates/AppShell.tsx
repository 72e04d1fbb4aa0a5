import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { launch } from '@/actions/launch';
import { followOnReturn } from '@/actions/library/following';
import { openIncomingFiles } from '@/actions/library/incoming';
import { TapShield } from '@/components/layout/TapShield';
import { UnderDialog } from '@/components/layout/UnderDialog';
import { KeyboardLift } from '@/components/shell/KeyboardLift';
import { NoticePill } from '@/components/shell/NoticePill';
import { waitForRecords } from '@/components/shell/OnceLoaded';
import { QuestionDialog } from '@/components/shell/QuestionDialog';
import {
  RelinkProgress,
  useIsRelinkShown,
} from '@/components/shell/RelinkProgress';
import { UnsavedRecordsBar } from '@/components/shell/UnsavedRecordsBar';
import { colours } from '@/helpers/theme';
import { i18n } from '@/i18n';
import { prepareDisplay } from '@/services/display.service';
import { useQuestion } from '@/stores/question.store';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colours.page },
};

void SplashScreen.preventAutoHideAsync();

export const AppShell = (): ReactNode => {
  const [fontsLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const [launched, setLaunched] = useState(false);
  const question = useQuestion((state) => state.question);
  const isRelinkShown = useIsRelinkShown();
  const ready = launched && (fontsLoaded || fontError !== null);

  useEffect(() => {
    prepareDisplay();
    const show = (): void => setLaunched(true);
    void launch(show).finally(show);
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  useEffect(() => (ready ? openIncomingFiles() : undefined), [ready]);
  useEffect(followOnReturn, []);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.page }}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider value={THEME}>
          <StatusBar hidden style="light" />
          <KeyboardLift>
            <UnderDialog covered={question !== null || isRelinkShown}>
              <Stack
                screenLayout={waitForRecords}
                screenOptions={{
                  headerShown: false,
                  animation: 'fade',
                  title: 'FieldStack',
                  // From iOS 26, a drag to the right on a picture or a slider would go back.
                  fullScreenGestureEnabled: false,
                }}
              />
            </UnderDialog>
            <TapShield raised={question !== null} />
            <UnsavedRecordsBar />
            <NoticePill />
            {isRelinkShown && <RelinkProgress />}
            {question && <QuestionDialog question={question} />}
          </KeyboardLift>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
};
