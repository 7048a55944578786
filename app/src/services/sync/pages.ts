import type { Notice } from '../../utils/records';
import type { Problem } from '../api';
import { readPage } from '../store/noticeFiles';
import type { AppThunk } from '../store/types';
import { pageName, saveProgress } from './owners';
import type { Link, PagePlace } from './types';

/** A refusal that concerns one page must not hold back the others. */
const stopsAll = ({ kind, code }: Problem) => kind !== 'refused' || code === 'account-full';

const fetchPage =
  ({ remote }: Link, place: PagePlace): AppThunk<Promise<Problem | undefined>> =>
  async (_, getState, { vault }) => {
    const reply = await remote.download(place);
    if (!reply.ok) return reply.problem;
    const stillWanted = getState().notices[place.noticeId]?.pages.some(({ id }) => id === place.pageId);
    if (stillWanted) await vault.writeFile(place.noticeId, place.pageId, reply.value.bytes);
    return undefined;
  };

/** Uploads the pages that the server lacks and downloads those that this device lacks, the newest letters first. */
export const syncPages =
  (link: Link): AppThunk<Promise<Problem | undefined>> =>
  async (dispatch, getState, { vault }) => {
    const { remote, owner, mayAdd } = link;
    const listing = await remote.listPages();
    if (!listing.ok) return listing.problem;
    const listed = new Set(listing.value.pages.map(pageName));

    async function transfer(notice: Notice, page: Notice['pages'][number], order: number, isHere: boolean) {
      const place = { noticeId: notice.id, order, pageId: page.id };
      if (listed.has(pageName(place))) return isHere ? undefined : dispatch(fetchPage(link, place));
      const file = isHere && mayAdd && (await dispatch(readPage(notice.id, page)));
      if (!file) return undefined;
      const reply = await remote.upload(place, file, notice.facts?.hasAccessCode ?? true);
      if (!reply.ok) return reply.problem;
      listed.add(pageName(place));
      return undefined;
    }

    async function transferAll() {
      let problem: Problem | undefined;
      const notices = Object.values(getState().notices).filter((notice) => notice.owner === owner && !notice.unsynced);
      for (const notice of notices.sort((a, b) => b.createdAt - a.createdAt)) {
        const here = await vault.fileIds(notice.id);
        for (const [index, page] of notice.pages.entries()) {
          problem = (await transfer(notice, page, index + 1, here.includes(page.id))) ?? problem;
          if (problem && stopsAll(problem)) return problem;
        }
      }
      return problem;
    }

    const problem = await transferAll();
    await dispatch(saveProgress(owner, { storedPages: [...listed] }));
    return problem;
  };
