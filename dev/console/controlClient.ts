import type { ErrorResponse, ListResponse } from '@vakta/core';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Posts to a control route. The console shows a refusal. */
export type SendAction = (path: string, body?: object) => Promise<unknown>;

export async function postControlRequest<Result>(
  path: string,
  body: object = {},
): Promise<Result | undefined> {
  const response = await fetch(`/dev${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(((await response.json()) as ErrorResponse).error.message);
  return response.status === 204 ? undefined : response.json();
}

/** Polls a control route. The list is empty while the dev server is unreachable. */
export function useControlList<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    const pollList = () =>
      fetch(`/dev${path}`)
        .then((response) => response.json())
        .then((list: Partial<ListResponse<Item>>) => setItems(list.items ?? []))
        .catch(() => setItems([]));
    const timer = setInterval(pollList, POLL_INTERVAL_MS);
    void pollList();
    return () => clearInterval(timer);
  }, [path]);
  return items;
}
