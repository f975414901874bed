import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { requestConfirmation } from '@/state/dialogStore';
import { useLockStore } from '@/state/lockStore';

function addUnsavedWork(delta: number): void {
  useLockStore.setState(({ unsavedWorkCount }) => ({ unsavedWorkCount: unsavedWorkCount + delta }));
}

/** While `hasUnsavedWork`, locking the app keeps the open screens instead of returning to Journey. */
export function useUnsavedWork(hasUnsavedWork: boolean): void {
  useEffect(() => {
    if (!hasUnsavedWork) return undefined;
    addUnsavedWork(1);
    return () => addUnsavedWork(-1);
  }, [hasUnsavedWork]);
}

function confirmDiscard(message: string = i18n.t('discard.message')): Promise<boolean> {
  return requestConfirmation({
    icon: 'edit-off',
    tone: 'danger',
    title: i18n.t('discard.title'),
    message,
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
  });
}

/** Like useUnsavedWork, for a sheet. The returned function runs `leaveSheet`, after asking if there is unsaved work. */
export function useSheetDiscardGuard(hasUnsavedWork: boolean): (leaveSheet: () => void) => Promise<void> {
  useUnsavedWork(hasUnsavedWork);
  return async (leaveSheet) => {
    if (!hasUnsavedWork || (await confirmDiscard())) leaveSheet();
  };
}

/** Like useUnsavedWork, and also asks before the user goes back from this screen. */
export function useDiscardGuard(hasUnsavedWork: boolean, message?: string): void {
  const navigation = useNavigation();
  useUnsavedWork(hasUnsavedWork);
  usePreventRemove(hasUnsavedWork, async ({ data: { action } }) => {
    // POP_TO comes from useOpenTab, which a flow calls when it has finished.
    if (action.type === 'POP_TO' || (await confirmDiscard(message))) navigation.dispatch(action);
  });
}
