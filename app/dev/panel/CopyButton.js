import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

const CopyButton = ({ text }) => {
  const [isCopied, setIsCopied] = useState(false);
  const Icon = isCopied ? Check : Copy;

  const copyText = async () => {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  };

  return (
    <button className="copy" title="Copy" onClick={copyText} onBlur={() => setIsCopied(false)}>
      {text}
      <Icon size={14} color="currentColor" />
    </button>
  );
};

export default CopyButton;
