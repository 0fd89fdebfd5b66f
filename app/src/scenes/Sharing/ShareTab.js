import OfflineNotice from '../../components/OfflineNotice';
import ScrollBody from '../../components/ScrollBody';
import AdvocateShares from './AdvocateShares';
import ClientLinks from './ClientLinks';

const ShareTab = ({ courtCase }) => (
  <ScrollBody layout="list">
    <OfflineNotice message="Connect to share this case or revoke a share." />
    <AdvocateShares courtCase={courtCase} />
    <ClientLinks courtCase={courtCase} />
  </ScrollBody>
);

export default ShareTab;
