import { StyleSheet } from 'react-native';
import SyncBanner from '../../components/SyncBanner';

const CaseListBanners = () => <SyncBanner style={styles.banner} />;

const styles = StyleSheet.create({ banner: { marginHorizontal: 12, marginVertical: 4 } });

export default CaseListBanners;
