import CopyButton from './CopyButton';
import Section from './Section';
import { TEST_CNRS } from './testData';

const SampleCasesSection = () => (
  <Section title="CNRs to try" isOpen>
    {TEST_CNRS.map((cnr) => (
      <CopyButton key={cnr} text={cnr} />
    ))}
    <p className="hint">
      Or import a whole practice from{' '}
      <a href="/dev/my-cases" download="myCases.txt">
        this sample file
      </a>
      .
    </p>
  </Section>
);

export default SampleCasesSection;
