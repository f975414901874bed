import { useQuery } from '@tanstack/react-query';

import type { BiometricSupport } from '@/platform/biometrics';
import { useServices } from '@/state/services';

import { useAppStateChange } from '../useAppState';

const NO_SUPPORT: BiometricSupport = { type: 'generic', isEnrolled: false };

export function useBiometricSupport(): BiometricSupport {
  const { biometrics } = useServices();
  // A sensor error must leave the PIN or pattern usable, so it does not go to the error screen.
  const { data, refetch } = useQuery({
    queryKey: ['biometricSupport'],
    queryFn: () => biometrics.getSupport(),
    throwOnError: false,
  });
  // The user may have enrolled in the system settings meanwhile.
  useAppStateChange((appState) => {
    if (appState === 'active') void refetch();
  });
  return data ?? NO_SUPPORT;
}
