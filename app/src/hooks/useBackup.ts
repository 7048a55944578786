import { useState } from 'react';
import { pickBackup } from '../services/backup/pick';
import { importBackup } from '../services/backup/read';
import { writeBackup } from '../services/backup/write';
import { handOver } from '../services/handover';
import { useConfirm } from './useConfirm';
import { useAppDispatch, useToday } from './useStore';
import { useToast } from './useToast';
import { useWords } from './useWords';

export function useBackup() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const today = useToday();
  const { common, device } = useWords().words;
  const { settings, vault } = device;
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function work(job: () => Promise<void>) {
    setProblem(undefined);
    setBusy(true);
    await job().catch(() => setProblem(common.failed));
    setBusy(false);
  }

  async function exportAll() {
    if (!(await confirm({ title: settings.export, message: settings.exportWarning, confirmLabel: common.save })))
      return;
    await work(() =>
      handOver({
        name: `copy-${today}.zip`,
        mime: 'application/zip',
        async fill(write) {
          if (!(await dispatch(writeBackup(write))).complete) setProblem(vault.damaged);
        },
      }),
    );
  }

  async function importCopy() {
    const zip = await pickBackup().catch(() => setProblem(common.failed));
    if (!zip) return;
    await work(async () => {
      const outcome = await dispatch(importBackup(zip));
      const problems = {
        'not-a-copy': settings.notACopy,
        'newer-format': vault.newerFormat,
        'not-saved': vault.saveFailed,
      };
      if (outcome === 'imported') toast(settings.imported);
      else setProblem(problems[outcome]);
    });
  }

  return { busy, problem, exportAll, importCopy };
}
