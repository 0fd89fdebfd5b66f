import { StyleSheet } from 'react-native';
import SyncBanner from '../../components/SyncBanner';
import NotificationPermissionBanner from './NotificationPermissionBanner';

const CaseListBanners = () => (
  <>
    <SyncBanner style={styles.banner} />
    <NotificationPermissionBanner style={styles.banner} />
  </>
);

const styles = StyleSheet.create({ banner: { marginHorizontal: 12, marginVertical: 4 } });

export default CaseListBanners;
