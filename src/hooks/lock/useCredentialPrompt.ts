import { useEffect, useEffectEvent, useState } from 'react';

import type { Credential } from '@/lock/secret';
import type { CredentialVerifier, LockChallenge } from '@/lock/verifier';
import { playHaptic } from '@/platform/haptics';
import { useSettingsStore } from '@/state/settingsStore';

const COUNTDOWN_INTERVAL_MS = 500;

type PromptState = LockChallenge & { error: 'rejected' | 'unverifiable' | null };

type CredentialPrompt = {
  /** null until the secure store has answered. */
  state: PromptState | null;
  submitCredential: (credential: Credential) => Promise<boolean>;
};

export function useCredentialPrompt(verifier: CredentialVerifier, onAccepted: () => void): CredentialPrompt {
  const credentialType = useSettingsStore((settings) => settings.credentialType);
  const [state, setState] = useState<PromptState | null>(null);

  async function readState(error: PromptState['error']): Promise<PromptState> {
    const challenge = await verifier.readChallenge(Date.now());
    return challenge
      ? { ...challenge, error }
      : { credentialType, pinLength: null, remainingLockoutMs: 0, error: 'unverifiable' };
  }

  const refreshState = useEffectEvent(() => void readState(null).then(setState));
  const isLockedOut = state !== null && state.remainingLockoutMs > 0;
  useEffect(() => refreshState(), []);
  useEffect(() => {
    if (!isLockedOut) return undefined;
    const intervalId = setInterval(refreshState, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isLockedOut]);

  async function submitCredential(credential: Credential): Promise<boolean> {
    const verdict = await verifier
      .verifyCredential(credential, Date.now())
      .catch(() => 'unverifiable' as const);
    if (verdict === 'accepted') {
      playHaptic('success');
      onAccepted();
      return true;
    }
    setState(await readState(verdict === 'lockedOut' ? null : verdict));
    return false;
  }

  return { state, submitCredential };
}
