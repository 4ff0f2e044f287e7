/** Independence, data, privacy and credits. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../package.json';
import FactCard from '../components/common/FactCard';
import Type from '../components/common/Type';
import { useAppSelector } from '../store/hooks';
import { selectCatalog } from '../store/selectors';
import { space } from '../theme';
import { aboutSections } from './aboutSections';

export default function AboutScreen() {
  const catalog = useAppSelector(selectCatalog);
  return (
    <ScrollView
      tabIndex={0}
      style={{ marginTop: useSafeAreaInsets().top }}
      contentContainerStyle={styles.page}
    >
      <View>
        <Type kind="screenTitle" role="heading">
          Lakeside Rental Finder
        </Type>
        <Type kind="body" color="textSoft">
          Vacation rentals on Deep Creek Lake, Maryland
        </Type>
        <Type kind="body" color="textFaint">
          Version {version}
        </Type>
      </View>
      {Object.entries(aboutSections(catalog)).map(([heading, facts]) => (
        <View key={heading} style={styles.section}>
          <Type kind="section" color="textFaint" role="heading">
            {heading}
          </Type>
          <FactCard facts={facts} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, padding: space.lg },
  section: { gap: space.sm },
});
