import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import CalendarSection from './CalendarSection';
import CourtSection from './CourtSection';
import GatewaysSection from './GatewaysSection';
import JobsSection from './JobsSection';
import MessagesSection from './MessagesSection';
import NotificationsSection from './NotificationsSection';
import OpenedLinksSection from './OpenedLinksSection';
import OperatorSection from './OperatorSection';
import PhoneSection from './PhoneSection';
import SampleCasesSection from './SampleCasesSection';
import SharedItemsSection from './SharedItemsSection';
import SignInSection from './SignInSection';
import WhatsAppSection from './WhatsAppSection';

// react-query's online state is global, and the panel must keep working while the app is offline.
const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } } });

const ControlPanel = () => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <QueryClientProvider client={queryClient}>
      <button className="panel-toggle" aria-label="Control panel" aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)} />
      <aside data-testid="panel">
        <header>
          <h1>Peshi preview</h1>
          <p className="hint">The real app and server, with a simulated phone, court and message gateways.</p>
        </header>
        <div className="column">
          <SignInSection />
          <SharedItemsSection />
          <OpenedLinksSection />
          <MessagesSection />
          <NotificationsSection />
        </div>
        <div className="column">
          <SampleCasesSection />
          <PhoneSection />
          <CourtSection />
          <JobsSection />
          <OperatorSection />
          <WhatsAppSection />
          <GatewaysSection />
          <CalendarSection />
        </div>
      </aside>
    </QueryClientProvider>
  );
};

export default ControlPanel;
