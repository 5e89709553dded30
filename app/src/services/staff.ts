import type { RecordKind, RemovableKind, SavedRecord, StaffRow } from '@shop/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './api';
import type { PickedFile } from './device/pick-images';
import { queryCache } from './query-cache';
import { refreshMember, refreshShop } from './session';

const UPLOAD_TIMEOUT_MS = 120_000;

export function useRows(kind: RecordKind, q: string): UseInfiniteQueryResult<StaffRow[]> {
  return useInfiniteQuery({
    queryKey: ['staff', kind, 'list', q],
    queryFn: ({ pageParam: cursor, signal }) =>
      api(`GET /staff/${kind}`, { query: { q, cursor, id: [] }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

const IDS_A_CALL = 100;

/** The rows of the records that a form refers to, by id. */
export function useRowsById(
  kind: RecordKind,
  ids: string[],
): UseQueryResult<Map<string, StaffRow>> {
  const sorted = [...ids].sort();
  return useQuery({
    queryKey: ['staff', kind, 'rows', sorted],
    async queryFn({ signal }) {
      const rows = new Map<string, StaffRow>();
      for (let at = 0; at < sorted.length; at += IDS_A_CALL) {
        const query = { id: sorted.slice(at, at + IDS_A_CALL) };
        for (const row of (await api(`GET /staff/${kind}`, { query, signal })).items)
          rows.set(row.id, row);
      }
      return rows;
    },
    placeholderData: keepPreviousData,
  });
}

/** Read when a form opens and never again unasked, since the form's version and counts rest on it. */
export function useRecord(kind: RecordKind, id?: string): UseQueryResult<SavedRecord | null> {
  return useQuery({
    queryKey: ['staff', kind, 'record', id],
    queryFn: ({ signal }) =>
      id ? api(`GET /staff/${kind}/:id`, { params: { id }, signal }) : null,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Staff shop in the same app, so whatever it has read may now be out of date. */
export function showStaffChange(): void {
  void queryCache.invalidateQueries();
  void Promise.allSettled([refreshShop(), refreshMember()]);
}

export async function saveRecord(
  kind: RecordKind,
  body: Record<string, unknown>,
  id?: string,
): Promise<SavedRecord> {
  const saved = await (id
    ? api(`PUT /staff/${kind}/:id`, { params: { id }, body })
    : api(`POST /staff/${kind}`, { body }));
  showStaffChange();
  return saved;
}

export async function removeRecord(kind: RemovableKind, id: string): Promise<void> {
  await api(`DELETE /staff/${kind}/:id`, { params: { id } });
  showStaffChange();
}

/** Moves an admin's own roles to another region. */
export async function workIn(staffRegion: string, id: string): Promise<void> {
  const own = await api('GET /staff/team/:id', { params: { id } });
  const roles = (own.roles as string[]).filter(role => role !== 'associate');
  await saveRecord('team', { ...own, staffRegion, roles, storeId: null }, id);
}

/** The mutation key of uploads, which a form waits for before it can be saved. */
export const UPLOADS = ['staff', 'upload'];

export async function uploadPicture({ file }: PickedFile): Promise<string> {
  const form = new FormData();
  form.append('file', file);
  return (await api('POST /media', { form, timeout: UPLOAD_TIMEOUT_MS })).path;
}
