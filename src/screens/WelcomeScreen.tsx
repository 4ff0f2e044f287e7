/** First launch: what the app does, and what it asks for. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Message } from '../components/common/Banner';
import Button from '../components/common/Button';
import FactCard from '../components/common/FactCard';
import Type from '../components/common/Type';
import ShorePicture from '../components/welcome/ShorePicture';
import usePermissions from '../hooks/common/usePermissions';
import usePrefs from '../hooks/common/usePrefs';
import { space } from '../theme';

const PROMISES: Message[] = [
  {
    icon: 'camera-outline',
    title: 'The camera shows the shore',
    hint: 'Nothing is recorded or uploaded.',
  },
  {
    icon: 'map-marker-outline',
    title: 'Location places the labels',
    hint: 'Both stay on this phone.',
  },
];

export default function WelcomeScreen() {
  const insets = useSafeAreaInsets();
  const { request } = usePermissions();
  const [, changePrefs] = usePrefs();
  const finish = () => changePrefs({ onboardingDone: true });

  return (
    <View style={styles.screen}>
      <ScrollView
        contentContainerStyle={styles.scrolled}
        alwaysBounceVertical={false}
      >
        <View style={[styles.screen, { minHeight: insets.top + 126 }]}>
          <ShorePicture />
        </View>
        <View style={styles.words}>
          <Type kind="hero" role="heading">
            Lakeside Rental Finder
          </Type>
          <Type kind="row" color="textSoft">
            Point your phone at the shore of Deep Creek Lake to see which houses
            are vacation rentals.
          </Type>
          <FactCard facts={PROMISES} />
        </View>
      </ScrollView>
      <View
        style={[styles.buttons, { paddingBottom: insets.bottom + space.md }]}
      >
        <Button
          label="Allow camera & location"
          onPress={() => request().then(finish)}
        />
        <Button label="Skip" outlined onPress={finish} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrolled: { flexGrow: 1 },
  words: { gap: space.md, paddingHorizontal: space.xl },
  buttons: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.lg },
});
