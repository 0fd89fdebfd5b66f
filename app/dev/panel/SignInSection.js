import CopyButton from './CopyButton';
import Section from './Section';
import { TEST_LOGINS } from './testData';
import { useRecordedMessages } from './useRecordedMessages';

const CODE_PATTERN = /\b\d{6}\b/;

const isCodeMessage = ({ channel, text }) => channel === 'email' && /\bcode\b/i.test(text) && CODE_PATTERN.test(text);

const SignInSection = () => {
  const { data: messages, isError } = useRecordedMessages();
  const codeMessage = messages?.find(isCodeMessage);
  return (
    <Section title="Test logins" isOpen hint="Any other address starts an empty diary.">
      {TEST_LOGINS.map((email) => (
        <CopyButton key={email} text={email} />
      ))}
      <div className="sign-in-code" data-testid="sign-in-code">
        {codeMessage && <CopyButton text={codeMessage.text.match(CODE_PATTERN)[0]} />}
        <p className="hint">{codeMessage ? `Code for ${codeMessage.to}` : 'The emailed code appears here.'}</p>
      </div>
      {isError && <p className="error">The API is not answering.</p>}
    </Section>
  );
};

export default SignInSection;
