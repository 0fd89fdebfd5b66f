import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOpenOverlay } from '../state/overlays';
import Dialog from './Dialog';

export const UNSAVED_CHANGES_DIALOG = {
  title: 'Save your changes?',
  message: 'What you typed here has not been saved yet.',
  actions: [
    { label: 'Save', value: 'save' },
    { label: 'Discard', value: 'discard', variant: 'dangerSoft' },
  ],
};

/**
 * Asks Save, Discard or Cancel when the user leaves a screen that `hasChanges`. Save calls `onSave`, the screen's own submit handler.
 * Returns `allowLeaving()`, which the screen calls before it navigates away after a save or a deletion.
 */
export const useUnsavedChangesPrompt = ({ hasChanges, onSave, onDiscard }) => {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    const choice = await openOverlay(Dialog, UNSAVED_CHANGES_DIALOG);
    if (choice === 'save') onSave();
    if (choice === 'discard') {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
};
