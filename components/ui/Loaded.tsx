import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface Props<T> extends ComponentProps<typeof Skeleton> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** A query's content. If its last fetch failed a retry chip follows, where it moves nothing. */
export function Loaded<T>({ query, shape, children }: Props<T>) {
  const { data, error, isFetching, refetch } = query;
  return (
    <>
      {data !== undefined ? children(data) : !error && <Skeleton shape={shape} />}
      {error && (
        <Notice message={error.message} isBusy={isFetching} onRetry={() => void refetch()} />
      )}
    </>
  );
}
