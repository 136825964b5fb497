import { useEffect, useEffectEvent, useState } from 'react';

import type { BackupTask } from '@/storage/backup/backupTask';

export type TaskState<Result> =
  | { status: 'running'; fraction: number }
  | { status: 'finished'; result: Result }
  | { status: 'failed'; error: unknown };

/** Starts `runTask` when the component mounts, and aborts it when the component unmounts. */
export function useBackupTask<Result>(
  runTask: (task: BackupTask) => Promise<Result>,
): TaskState<Result> {
  const [percent, setPercent] = useState(0);
  const [outcome, setOutcome] = useState<TaskState<Result> | null>(null);
  const startTask = useEffectEvent(runTask);

  useEffect(() => {
    const controller = new AbortController();
    startTask({
      signal: controller.signal,
      onProgress: (fraction) => setPercent(Math.floor(100 * fraction)),
    }).then(
      (result) => setOutcome({ status: 'finished', result }),
      (error: unknown) => setOutcome({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, []);

  return outcome ?? { status: 'running', fraction: percent / 100 };
}
