import { fill, hostOf, isOfficialUrl } from '@notice/core';
import { openOfficialUrl } from '../services/links';
import { useAllowList } from './useAllowList';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';
import { useWords } from './useWords';

/** Undefined for an address that is not on the allow-list. */
export function useOfficialLink(url: string) {
  const { link } = useWords().words.common;
  const confirm = useConfirm();
  const toast = useToast();
  const allowList = useAllowList();
  if (!isOfficialUrl(url, allowList)) return undefined;

  const domain = hostOf(url)?.replace(/^www\./, '') ?? '';
  async function open() {
    const agreed = await confirm({
      title: link.leaving,
      message: fill(link.explanation, { domain }),
      confirmLabel: fill(link.open, { domain }),
    });
    if (agreed) await openOfficialUrl(url, allowList).catch(() => toast(link.failed));
  }
  return { domain, open };
}
