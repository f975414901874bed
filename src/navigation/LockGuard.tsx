import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutoLock } from '@/hooks/lock/useAutoLock';
import { createCredentialVerifier } from '@/lock/verifier';
import { LockScreen } from '@/screens/lock/LockScreen';
import { SplashScreen } from '@/screens/startup/SplashScreen';
import { finishCredentialCheck, unlockApp, useLockStore } from '@/state/lockStore';
import { useServices } from '@/state/services';

/** Renders `children` only for a user who has passed the lock. */
export function LockGuard({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [verifier] = useState(() => createCredentialVerifier(services));
  const isLocked = useLockStore((lock) => lock.isLocked);
  const keepsScreens = useLockStore((lock) => lock.keepsScreens);
  const isCheckingCredential = useLockStore((lock) => lock.resolveCredentialCheck !== null);
  const { isCovered } = useAutoLock();

  return (
    <>
      {(!isLocked || keepsScreens) && (
        <View
          collapsable={false}
          aria-hidden={isLocked || isCovered || isCheckingCredential}
          style={isLocked ? styles.hidden : styles.content}
        >
          {children}
        </View>
      )}
      {isCovered && <SplashScreen />}
      {isCheckingCredential && !isLocked && (
        <LockScreen
          verifier={verifier}
          onAccepted={() => finishCredentialCheck(true)}
          onCancel={() => finishCredentialCheck(false)}
        />
      )}
      {isLocked && <LockScreen verifier={verifier} onAccepted={unlockApp} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { display: 'none' } });
