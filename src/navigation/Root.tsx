/** Chooses between loading, a fault, the welcome and the tabs. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Panel from '../components/common/Panel';
import Toast from '../components/common/Toast';
import useLaunch from '../hooks/root/useLaunch';
import usePrefs from '../hooks/common/usePrefs';
import useToast from '../hooks/root/useToast';
import Sheets from '../screens/Sheets';
import WelcomeScreen from '../screens/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsSheetOpen } from '../store/selectors';
import { palette } from '../theme';
import Tabs from './Tabs';

export default function Root() {
  const { ready, catalogFailed, readCatalog } = useLaunch();
  const [{ onboardingDone }] = usePrefs();
  const sheetOpen = useAppSelector(selectIsSheetOpen);
  const toast = useToast();

  if (catalogFailed) {
    return (
      <Panel
        icon="lifebuoy"
        title="The rental list could not be read"
        hint="If this keeps happening, update or reinstall the app."
        actions={[{ label: 'Try again', onPress: readCatalog }]}
      />
    );
  }
  if (!ready) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={palette.action}
        style={styles.fill}
      />
    );
  }
  return (
    <>
      <View
        accessibilityElementsHidden={sheetOpen}
        importantForAccessibility={sheetOpen ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={styles.fill}
      >
        {onboardingDone ? <Tabs /> : <WelcomeScreen />}
      </View>
      <Sheets />
      {toast !== null && <Toast message={toast} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
