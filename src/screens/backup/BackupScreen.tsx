import { useState, type ReactNode } from 'react';

import type { BackupFile } from '@/backup/exportBackup';
import { BackupDeliveryStep } from '@/components/backup/BackupDeliveryStep';
import { BackupPasswordStep } from '@/components/backup/BackupPasswordStep';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';

export function BackupScreen(): ReactNode {
  const [file, setFile] = useState<BackupFile | null>(null);
  // The user may leave for a password manager before typing anything.
  useUnsavedWork(true);
  return file ? <BackupDeliveryStep file={file} /> : <BackupPasswordStep onCreated={setFile} />;
}
