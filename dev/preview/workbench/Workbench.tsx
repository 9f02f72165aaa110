import { radii } from '@headgate/theme';
import { useFonts } from 'expo-font';
import { type ReactNode, useReducer } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { fontAssets } from '@/constants/typography';
import { createStyleHook, ThemeProvider } from '@/contexts/ThemeContext';
import { AccountPanel } from './AccountPanel';
import { LocationPanel } from './LocationPanel';
import { PushPanel } from './PushPanel';
import { ScenarioPanel } from './ScenarioPanel';

const PHONE_HEIGHT = 856;

function WorkbenchLayout(): ReactNode {
  const styles = useStyles();
  const scale = Math.min(1, (useWindowDimensions().height - 24) / PHONE_HEIGHT);
  const [phoneKey, restartPhone] = useReducer((count: number) => count + 1, 0);
  return (
    <Row fill gap={40} justify="center" style={styles.page}>
      <View style={[styles.phone, { transform: [{ scale }] }]}>
        <iframe
          key={phoneKey}
          title="Phone"
          src={location.href}
          allow="autoplay"
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <ScrollView style={styles.panel}>
        <Column>
          <Text role="heading" variant="title">
            Headgate dev panel
          </Text>
          <Text color="textMuted">
            The phone talks to the real server. Loggers, gates and cameras are simulated.
          </Text>
          <AccountPanel onSignIn={restartPhone} />
          <ScenarioPanel />
          <PushPanel />
          <LocationPanel />
        </Column>
      </ScrollView>
    </Row>
  );
}

/** The app at phone size beside the dev panel. */
export function Workbench(): ReactNode {
  useFonts(fontAssets);
  return (
    <ThemeProvider>
      <WorkbenchLayout />
    </ThemeProvider>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: { padding: 12, backgroundColor: colors.surfaceRaised },
  phone: {
    width: 402,
    height: PHONE_HEIGHT,
    borderRadius: radii.sheet + 6,
    borderWidth: 6,
    borderColor: '#303038',
    overflow: 'hidden',
    boxShadow: '0 20px 60px rgba(0,0,0,0.3)',
  },
  panel: { width: 400, flexGrow: 0, maxHeight: '100%' },
}));
